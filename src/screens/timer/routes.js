import { SessionCompleteScreen } from './SessionCompleteScreen';
import { TimerScreen } from './TimerScreen';
import { FULL_SCREEN_OPTIONS } from '../../navigation/presentations';

export const TIMER_ROUTES = [
  { name: 'Timer', component: TimerScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'SessionComplete', component: SessionCompleteScreen, options: FULL_SCREEN_OPTIONS },
];
