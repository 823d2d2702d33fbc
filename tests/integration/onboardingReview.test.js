import { screen } from '@testing-library/react-native';

import { listPendingTriggers } from '../utils/care';
import { pressButton, pressControl, setPickerValue, toggleSwitch } from '../utils/interactions';
import {
  continueToStep,
  finishOnboarding,
  openOnboardingStep,
  pressStepButton,
} from '../utils/onboarding';
import { chooseSegment } from '../utils/settings';
import { readStoredCollection } from '../utils/store';

test.each([
  ['Yes', '30 extra seconds to get around your braces'],
  ['No', 'The two minutes that dentists recommend'],
])('with braces answered %s, the duration is explained as "%s"', async (answer, expectedReason) => {
  await openOnboardingStep('MouthStep');
  await chooseSegment('Do you wear braces?', answer);

  await continueToStep('PlanReview');

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

describe('finishing after an edit', () => {
  test('stores the increased targetSec', async () => {
    const services = await openOnboardingStep('PlanReview');
    await pressButton('Increase: Duration');

    await finishOnboarding();

    expect(readStoredCollection(services, 'plan').targetSec).toBe(130);
  });

  test('stores custom pacing and its areaWeights', async () => {
    const services = await openOnboardingStep('PlanReview');
    await pressButton('Pacing, Even');
    await chooseSegment('Pacing', 'Custom');
    await chooseSegment('Inner side', 'More');
    await pressStepButton('Done');

    await finishOnboarding();

    expect(readStoredCollection(services, 'plan')).toMatchObject({
      pacing: 'custom',
      areaWeights: [3, 4, 3, 3, 4, 3, 3, 4, 3, 3, 4, 3],
    });
  });

  test('stores the selected startQuadrantId', async () => {
    const services = await openOnboardingStep('PlanReview');
    await pressButton('Pacing, Even');
    await pressControl('radio', 'Start here: Lower right');
    await pressStepButton('Done');

    await finishOnboarding();

    expect(readStoredCollection(services, 'plan').startQuadrantId).toBe('lowerRight');
  });

  test('stores the time of the morning reminder', async () => {
    const services = await openOnboardingStep('PlanReview');
    await pressButton('Morning reminder, 7:30 AM');
    await setPickerValue('time', '2027-01-22T06:45');

    await finishOnboarding();

    expect(readStoredCollection(services, 'reminders').morning).toMatchObject({
      enabled: true,
      time: '06:45',
    });
  });

  test('stores the decreased intervalDays', async () => {
    const services = await openOnboardingStep('PlanReview');
    await pressButton(/^New toothbrush/);
    await pressButton('Decrease: Days between toothbrushes');
    await pressStepButton('Done');

    await finishOnboarding();

    expect(readStoredCollection(services, 'reminders').brush_replace.intervalDays).toBe(85);
  });
});

describe('floss reminder', () => {
  test('is offered, disabled by default, when flossGoal is daily', async () => {
    await openOnboardingStep('PlanReview');

    expect(screen.getByRole('switch', { name: 'Floss reminder' })).not.toBeChecked();
    expect(screen.queryByText('Floss reminder time')).not.toBeOnTheScreen();
  });

  test('is not offered when flossGoal is none', async () => {
    await openOnboardingStep('FlossStep');
    await pressControl('radio', /^No goal for now/);

    await continueToStep('PlanReview');

    expect(screen.queryByRole('switch', { name: 'Floss reminder' })).not.toBeOnTheScreen();
  });

  test('is scheduled daily at the selected time when enabled', async () => {
    const services = await openOnboardingStep('PlanReview');
    await toggleSwitch('Floss reminder');
    await pressButton(/^Floss reminder time/);
    await setPickerValue('time', '2027-01-22T22:10');

    await finishOnboarding();

    expect(readStoredCollection(services, 'reminders').floss).toMatchObject({
      enabled: true,
      time: '22:10',
    });
    expect(listPendingTriggers(services)).toContain('daily 22:10');
  });
});

describe('due dates', () => {
  test('a brush started on 22 January shows the due date 22 April', async () => {
    await openOnboardingStep('PlanReview');

    expect(screen.getByRole('button', { name: 'New toothbrush, Apr 22' })).toBeOnTheScreen();
  });

  test.each([
    ['2026-11-03', 'May 3'],
    ['2026-08-31', 'Feb 28'],
    ['2026-07-22', 'Today'],
    ['2026-07-21', 'Overdue'],
  ])('a visit added for %s shows the checkup as "%s"', async (visitDate, expectedValue) => {
    await openOnboardingStep('PlanReview');
    await pressButton('Dentist checkup, Not set');
    await toggleSwitch('Add my last visit');

    await setPickerValue('date', `${visitDate}T12:00`);
    await pressStepButton('Done');

    expect(
      screen.getByRole('button', { name: `Dentist checkup, ${expectedValue}` }),
    ).toBeOnTheScreen();
  });
});
