import { defineScreenshot, t } from './defineScreenshot';
import { STEP_ROUTE_NAMES } from '../../src/components/onboarding/steps';

/** Captures the step `routeName` with the default answers, after the optional `prepareStep`. */
function defineStepScreenshot(name, routeName, prepareStep) {
  defineScreenshot(`onboarding-${name}`, async (fixtures) => {
    await fixtures.openScenario('fresh-install');
    await fixtures.tapButton('welcome.start');
    for (let stepIndex = 0; stepIndex < STEP_ROUTE_NAMES.indexOf(routeName); stepIndex += 1) {
      await fixtures.tapButton('common.continue');
    }
    await prepareStep?.(fixtures);
  });
}

async function addDentistVisit({ page, pressControl }) {
  await pressControl('switch', t('onboarding.care.addVisit'));
  await page.getByTestId('date-picker').last().fill('2026-11-03');
}

defineScreenshot('onboarding-welcome', ({ openScenario }) => openScenario('fresh-install'));

defineStepScreenshot('age', 'AgeStep');
defineStepScreenshot('mouth', 'MouthStep');
defineStepScreenshot('times', 'TimesStep');
defineStepScreenshot('floss', 'FlossStep');
defineStepScreenshot('care', 'CareStep');
defineStepScreenshot('care-visit', 'CareStep', addDentistVisit);
defineStepScreenshot('review', 'PlanReview');

defineStepScreenshot('times-empty', 'TimesStep', async ({ pressControl }) => {
  await pressControl('checkbox', t('timesOfDay.morning'));
  await pressControl('checkbox', t('timesOfDay.evening'));
});

defineStepScreenshot('review-edited', 'PlanReview', async ({ tapButton }) => {
  await tapButton('common.increase', { name: t('plan.duration.title') });
  await tapButton('onboarding.review.reminders.morning');
});

defineStepScreenshot('review-pacing', 'PlanReview', ({ tapButton }) =>
  tapButton('plan.pacing.title'),
);

defineStepScreenshot('review-toothbrush', 'PlanReview', ({ tapButton }) =>
  tapButton('reminders.brush_replace.title'),
);

defineStepScreenshot('review-dentist', 'PlanReview', async (fixtures) => {
  await fixtures.tapButton('reminders.dentist.title');
  await addDentistVisit(fixtures);
});
