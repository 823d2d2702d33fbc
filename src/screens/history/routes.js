import { AddSessionScreen } from './AddSessionScreen';
import { SessionDetailScreen } from './SessionDetailScreen';
import { SHEET_OPTIONS } from '../../navigation/presentations';

export const HISTORY_ROUTES = [
  { name: 'AddSession', component: AddSessionScreen, options: SHEET_OPTIONS },
  { name: 'SessionDetail', component: SessionDetailScreen, options: SHEET_OPTIONS },
];
