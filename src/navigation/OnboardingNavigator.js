import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SHEET_OPTIONS } from './presentations';
import { OnboardingDraftProvider } from '../context/OnboardingDraftContext';
import { AgeStepScreen } from '../screens/onboarding/AgeStepScreen';
import { CareStepScreen } from '../screens/onboarding/CareStepScreen';
import { DraftCareScreen } from '../screens/onboarding/DraftCareScreen';
import { DraftPacingScreen } from '../screens/onboarding/DraftPacingScreen';
import { FlossStepScreen } from '../screens/onboarding/FlossStepScreen';
import { MouthStepScreen } from '../screens/onboarding/MouthStepScreen';
import { PlanReviewScreen } from '../screens/onboarding/PlanReviewScreen';
import { TimesStepScreen } from '../screens/onboarding/TimesStepScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';

const Stack = createNativeStackNavigator();

/** A nested stack, so that its screens share one draft that is discarded when onboarding ends. */
export function OnboardingNavigator() {
  return (
    <OnboardingDraftProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="AgeStep" component={AgeStepScreen} />
        <Stack.Screen name="MouthStep" component={MouthStepScreen} />
        <Stack.Screen name="TimesStep" component={TimesStepScreen} />
        <Stack.Screen name="FlossStep" component={FlossStepScreen} />
        <Stack.Screen name="CareStep" component={CareStepScreen} />
        <Stack.Screen name="PlanReview" component={PlanReviewScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="DraftPacing" component={DraftPacingScreen} />
          <Stack.Screen name="DraftCare" component={DraftCareScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </OnboardingDraftProvider>
  );
}
