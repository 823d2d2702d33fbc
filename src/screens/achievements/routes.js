import { BadgeDetailScreen } from './BadgeDetailScreen';
import { CelebrationScreen } from './CelebrationScreen';
import { FULL_SCREEN_OPTIONS, SHEET_OPTIONS } from '../../navigation/presentations';

export const ACHIEVEMENT_ROUTES = [
  { name: 'BadgeDetail', component: BadgeDetailScreen, options: SHEET_OPTIONS },
  { name: 'Celebration', component: CelebrationScreen, options: FULL_SCREEN_OPTIONS },
];
