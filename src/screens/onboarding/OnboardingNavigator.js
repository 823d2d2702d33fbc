import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AgeStepScreen } from './AgeStepScreen';
import { CareStepScreen } from './CareStepScreen';
import { DraftCareScreen } from './DraftCareScreen';
import { DraftPacingScreen } from './DraftPacingScreen';
import { FlossStepScreen } from './FlossStepScreen';
import { MouthStepScreen } from './MouthStepScreen';
import { PlanReviewScreen } from './PlanReviewScreen';
import { TimesStepScreen } from './TimesStepScreen';
import { WelcomeScreen } from './WelcomeScreen';
import { OnboardingDraftProvider } from '../../context/OnboardingDraftContext';
import { SHEET_OPTIONS } from '../../navigation/presentations';
import { renderGuardedScreen } from '../../navigation/TransitionGuard';

const Stack = createNativeStackNavigator();

/** A nested stack, so that its screens share one draft that is discarded when onboarding ends. */
export function OnboardingNavigator() {
  return (
    <OnboardingDraftProvider>
      <Stack.Navigator screenLayout={renderGuardedScreen} screenOptions={{ headerShown: false }}>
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
