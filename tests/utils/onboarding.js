import { screen } from '@testing-library/react-native';

import { advanceSeconds, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { STEP_ROUTE_NAMES } from '../../src/components/onboarding/steps';

/** Presses the button `name`, and advances the clock past the double-tap interval. */
export async function pressStepButton(name) {
  await pressButton(name);
  await advanceSeconds(1);
}

/** Presses Continue from the current step up to the step `routeName`. */
export async function continueToStep(routeName) {
  const [currentPosition] = screen.getByLabelText(/^Step \d/).props['aria-label'].match(/\d/);
  const pressCount = STEP_ROUTE_NAMES.indexOf(routeName) + 1 - Number(currentPosition);
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    await pressStepButton('Continue');
  }
}

/** Launches a fresh install and keeps the default answers up to the step `routeName`. */
export async function openOnboardingStep(routeName, scenario) {
  const services = await renderApp({ ...scenario, preferences: { onboarded: false } });
  await pressStepButton('Make my plan');
  await continueToStep(routeName);
  return services;
}

/** Continues to PlanReview without changing an answer, and accepts the plan. */
export async function finishOnboarding() {
  await continueToStep('PlanReview');
  await pressButton('Looks good');
}
