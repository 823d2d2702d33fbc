import { BrushingTimesScreen } from './BrushingTimesScreen';
import { DurationScreen } from './DurationScreen';
import { HapticsScreen } from './HapticsScreen';
import { LanguageScreen } from './LanguageScreen';
import { PacingScreen } from './PacingScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { SoundScreen } from './SoundScreen';
import { SHEET_OPTIONS } from '../../navigation/presentations';

export const SETTINGS_ROUTES = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Duration', component: DurationScreen },
  { name: 'Pacing', component: PacingScreen },
  { name: 'Sound', component: SoundScreen },
  { name: 'Haptics', component: HapticsScreen },
  { name: 'BrushingTimes', component: BrushingTimesScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'Privacy', component: PrivacyScreen, options: SHEET_OPTIONS },
];

export const LANGUAGE_ROUTES = [{ name: 'Language', component: LanguageScreen }];
