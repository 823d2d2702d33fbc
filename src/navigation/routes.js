import { FULL_SCREEN_OPTIONS, SHEET_OPTIONS } from './presentations';
import { TabNavigator } from './TabNavigator';
import { BadgeDetailScreen } from '../screens/achievements/BadgeDetailScreen';
import { CelebrationScreen } from '../screens/achievements/CelebrationScreen';
import { AppIconScreen } from '../screens/appIcon/AppIconScreen';
import { BackupsScreen } from '../screens/backup/BackupsScreen';
import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen';
import { CareRecordScreen } from '../screens/care/CareRecordScreen';
import { HealthSettingsScreen } from '../screens/health/HealthSettingsScreen';
import { AddSessionScreen } from '../screens/history/AddSessionScreen';
import { SessionDetailScreen } from '../screens/history/SessionDetailScreen';
import { OnboardingNavigator } from '../screens/onboarding/OnboardingNavigator';
import { PaywallScreen } from '../screens/pro/PaywallScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { BrushingTimesScreen } from '../screens/settings/BrushingTimesScreen';
import { DurationScreen } from '../screens/settings/DurationScreen';
import { HapticsScreen } from '../screens/settings/HapticsScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { PacingScreen } from '../screens/settings/PacingScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SoundScreen } from '../screens/settings/SoundScreen';
import { SessionCompleteScreen } from '../screens/timer/SessionCompleteScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { WidgetsScreen } from '../screens/widgets/WidgetsScreen';

export const ONBOARDING_ROUTES = [
  { name: 'Onboarding', component: OnboardingNavigator, options: FULL_SCREEN_OPTIONS },
];

export const MAIN_ROUTES = [
  { name: 'Tabs', component: TabNavigator, options: FULL_SCREEN_OPTIONS },
  { name: 'Timer', component: TimerScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'SessionComplete', component: SessionCompleteScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'Celebration', component: CelebrationScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'BadgeDetail', component: BadgeDetailScreen, options: SHEET_OPTIONS },
  { name: 'AddSession', component: AddSessionScreen, options: SHEET_OPTIONS },
  { name: 'SessionDetail', component: SessionDetailScreen, options: SHEET_OPTIONS },
  { name: 'CareRecord', component: CareRecordScreen, options: SHEET_OPTIONS },
  { name: 'Paywall', component: PaywallScreen, options: SHEET_OPTIONS },
  { name: 'Privacy', component: PrivacyScreen, options: SHEET_OPTIONS },
  { name: 'Reminders', component: RemindersScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Duration', component: DurationScreen },
  { name: 'Pacing', component: PacingScreen },
  { name: 'Sound', component: SoundScreen },
  { name: 'Haptics', component: HapticsScreen },
  { name: 'BrushingTimes', component: BrushingTimesScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'HealthSettings', component: HealthSettingsScreen },
  { name: 'AppIcon', component: AppIconScreen },
  { name: 'Widgets', component: WidgetsScreen },
];

/** Reachable both before and after onboarding. */
export const SHARED_ROUTES = [
  { name: 'Language', component: LanguageScreen },
  { name: 'Backups', component: BackupsScreen },
  { name: 'RestoreBackup', component: RestoreBackupScreen },
];
