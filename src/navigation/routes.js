import { FULL_SCREEN_OPTIONS, PAGED_OPTIONS, PUSH_OPTIONS, SHEET_OPTIONS } from './presentations';

/** `getComponent` defers the evaluation of a screen and its libraries until the screen first opens. */
function defineRoutes(options, loadersByName) {
  return Object.entries(loadersByName).map(([name, getComponent]) => ({
    name,
    getComponent,
    options,
  }));
}

export const TAB_ROUTES = defineRoutes(
  {},
  {
    Home: () => require('../screens/home/HomeScreen').HomeScreen,
    History: () => require('../screens/history/HistoryScreen').HistoryScreen,
    Stats: () => require('../screens/stats/StatsScreen').StatsScreen,
    Achievements: () => require('../screens/achievements/AchievementsScreen').AchievementsScreen,
    Care: () => require('../screens/care/CareScreen').CareScreen,
  },
);

const MAIN_ROUTES = [
  ...defineRoutes(FULL_SCREEN_OPTIONS, {
    Tabs: () => require('./TabNavigator').TabNavigator,
    Timer: () => require('../screens/timer/TimerScreen').TimerScreen,
    SessionComplete: () => require('../screens/timer/SessionCompleteScreen').SessionCompleteScreen,
    GuestComplete: () => require('../screens/timer/GuestCompleteScreen').GuestCompleteScreen,
    Celebration: () => require('../screens/achievements/CelebrationScreen').CelebrationScreen,
  }),
  ...defineRoutes(SHEET_OPTIONS, {
    AchievementDetail: () =>
      require('../screens/achievements/AchievementDetailScreen').AchievementDetailScreen,
    SessionForm: () => require('../screens/history/SessionFormScreen').SessionFormScreen,
    SessionDetail: () => require('../screens/history/SessionDetailScreen').SessionDetailScreen,
    CareRecord: () => require('../screens/care/CareRecordScreen').CareRecordScreen,
    Appointment: () => require('../screens/care/AppointmentScreen').AppointmentScreen,
    MonthSummary: () => require('../screens/stats/MonthSummaryScreen').MonthSummaryScreen,
    VisitSummary: () => require('../screens/care/VisitSummaryScreen').VisitSummaryScreen,
    Paywall: () => require('../screens/pro/PaywallScreen').PaywallScreen,
    Privacy: () => require('../screens/settings/PrivacyScreen').PrivacyScreen,
  }),
  ...defineRoutes(PAGED_OPTIONS, {
    StatDetail: () => require('../screens/stats/StatDetailScreen').StatDetailScreen,
  }),
  ...defineRoutes(PUSH_OPTIONS, {
    Guest: () => require('../screens/timer/GuestScreen').GuestScreen,
    Reminders: () => require('../screens/reminders/RemindersScreen').RemindersScreen,
    Settings: () => require('../screens/settings/SettingsScreen').SettingsScreen,
    Duration: () => require('../screens/settings/DurationScreen').DurationScreen,
    Pacing: () => require('../screens/settings/PacingScreen').PacingScreen,
    Sound: () => require('../screens/settings/SoundScreen').SoundScreen,
    Haptics: () => require('../screens/settings/HapticsScreen').HapticsScreen,
    BrushingTimes: () => require('../screens/settings/BrushingTimesScreen').BrushingTimesScreen,
    Profile: () => require('../screens/settings/ProfileScreen').ProfileScreen,
    HealthSettings: () => require('../screens/health/HealthSettingsScreen').HealthSettingsScreen,
    AppIcon: () => require('../screens/appIcon/AppIconScreen').AppIconScreen,
    Widgets: () => require('../screens/widgets/WidgetsScreen').WidgetsScreen,
  }),
];

/** The routes of each result of selectAppPhase. The first route of a phase is its initial one. */
export const ROUTES_BY_PHASE = {
  unreadable: defineRoutes(FULL_SCREEN_OPTIONS, {
    UnreadableData: () => require('../screens/recovery/UnreadableDataScreen').UnreadableDataScreen,
  }),
  damaged: defineRoutes(FULL_SCREEN_OPTIONS, {
    DamagedData: () => require('../screens/recovery/DamagedDataScreen').DamagedDataScreen,
  }),
  onboarding: defineRoutes(FULL_SCREEN_OPTIONS, {
    Onboarding: () => require('./OnboardingNavigator').OnboardingNavigator,
  }),
  main: MAIN_ROUTES,
};

/** Routes that more than one phase opens. */
export const SHARED_ROUTES = defineRoutes(PUSH_OPTIONS, {
  Language: () => require('../screens/settings/LanguageScreen').LanguageScreen,
  Backups: () => require('../screens/backup/BackupsScreen').BackupsScreen,
  RestoreBackup: () => require('../screens/backup/RestoreBackupScreen').RestoreBackupScreen,
});
