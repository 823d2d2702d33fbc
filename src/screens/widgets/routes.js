import { WidgetsScreen } from './WidgetsScreen';

export const WIDGET_ROUTES = [{ name: 'Widgets', component: WidgetsScreen }];
