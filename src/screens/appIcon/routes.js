import { AppIconScreen } from './AppIconScreen';

export const APP_ICON_ROUTES = [{ name: 'AppIcon', component: AppIconScreen }];
