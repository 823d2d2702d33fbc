import { OnboardingNavigator } from './OnboardingNavigator';
import { FULL_SCREEN_OPTIONS } from '../../navigation/presentations';

export const ONBOARDING_ROUTES = [
  { name: 'Onboarding', component: OnboardingNavigator, options: FULL_SCREEN_OPTIONS },
];
