import { RemindersScreen } from './RemindersScreen';

export const REMINDER_ROUTES = [{ name: 'Reminders', component: RemindersScreen }];
