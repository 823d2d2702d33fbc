import { LanguageScreen } from './LanguageScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';
import { SHEET_OPTIONS } from '../../navigation/presentations';

export const SETTINGS_ROUTES = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Privacy', component: PrivacyScreen, options: SHEET_OPTIONS },
];

export const LANGUAGE_ROUTES = [{ name: 'Language', component: LanguageScreen }];
