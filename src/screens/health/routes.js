import { HealthSettingsScreen } from './HealthSettingsScreen';

export const HEALTH_ROUTES = [{ name: 'HealthSettings', component: HealthSettingsScreen }];
