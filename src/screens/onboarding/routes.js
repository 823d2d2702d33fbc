import { WelcomeScreen } from './WelcomeScreen';

export const ONBOARDING_ROUTES = [{ name: 'Welcome', component: WelcomeScreen }];
