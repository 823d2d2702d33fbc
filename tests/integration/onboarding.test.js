import { screen } from '@testing-library/react-native';

import { formatIsoTime, getMinuteOfDay } from '../../src/domain/days';
import {
  doubleTapButton,
  pressButton,
  pressControl,
  returnToForeground,
  setPickerValue,
  toggleSwitch,
} from '../utils/interactions';
import {
  continueToStep,
  finishOnboarding,
  openOnboardingStep,
  pressStepButton,
} from '../utils/onboarding';
import { relaunchApp } from '../utils/renderApp';
import { chooseSegment } from '../utils/settings';
import { readStoredCollection } from '../utils/store';

function listDailyReminderTimes(services) {
  return services.notifier.state.pendingNotifications
    .filter((notification) => notification.repeatsDaily)
    .map(({ timestampMs }) => formatIsoTime(getMinuteOfDay(new Date(timestampMs))))
    .sort();
}

test('acceptance: Onboarding plan for braces has 150 s and reminders at 07:30 and 21:30', async () => {
  const services = await openOnboardingStep('AgeStep');
  await pressControl('radio', /^Adult/);
  await continueToStep('MouthStep');
  await chooseSegment('Do you wear braces?', 'Yes');
  await continueToStep('TimesStep');
  expect(screen.getByRole('checkbox', { name: /^Morning/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /^Evening/ })).toBeChecked();
  await continueToStep('PlanReview');
  expect(screen.getByText('2:30')).toBeOnTheScreen();

  await pressButton('Looks good');

  expect(readStoredCollection(services, 'plan').targetSec).toBe(150);
  expect(listDailyReminderTimes(services)).toEqual(['07:30', '21:30']);
});

describe('navigation', () => {
  test('the selected ageBand persists after Back to Welcome', async () => {
    await openOnboardingStep('AgeStep');
    await pressControl('radio', /^Teen/);

    await pressStepButton('Back');
    await pressStepButton('Make my plan');

    expect(screen.getByRole('radio', { name: /^Teen/ })).toBeChecked();
  });
});

describe('questions', () => {
  test('finishing stores the answer of each step in the plan', async () => {
    const services = await openOnboardingStep('AgeStep');
    await pressControl('radio', /^Child/);
    await continueToStep('MouthStep');
    await chooseSegment('Which brush do you use?', 'Electric');
    await chooseSegment('Are your gums sensitive?', 'Yes');
    await continueToStep('TimesStep');
    await pressControl('checkbox', /^Afternoon/);
    await continueToStep('FlossStep');
    await pressControl('radio', /^No goal for now/);

    await finishOnboarding();

    expect(readStoredCollection(services, 'plan')).toMatchObject({
      ageBand: 'child',
      brushType: 'electric',
      sensitiveGums: true,
      braces: false,
      brushingTimes: ['morning', 'afternoon', 'evening'],
      flossGoal: 'none',
      targetSec: 120,
      pacing: 'even',
    });
  });

  test('step 2 asks for brushType, with Manual selected by default', async () => {
    await openOnboardingStep('MouthStep');

    expect(screen.getByLabelText('Step 2 of 6')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Manual' })).toBeChecked();
  });

  test('CareStep asks about the brush head when the draft has brushType electric', async () => {
    await openOnboardingStep('MouthStep');
    await chooseSegment('Which brush do you use?', 'Electric');

    await continueToStep('CareStep');

    expect(screen.getByText('When did you start your current brush head?')).toBeOnTheScreen();
  });

  test('Continue is disabled with a message when brushingTimes is empty', async () => {
    await openOnboardingStep('TimesStep');

    await pressControl('checkbox', /^Morning/);
    await pressControl('checkbox', /^Evening/);

    expect(screen.getByText('Your plan needs at least one brushing time.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('the default answers store a brush record dated today and no dentist visit', async () => {
    const services = await openOnboardingStep('CareStep');

    await finishOnboarding();

    expect(readStoredCollection(services, 'careRecords')).toEqual([
      {
        id: 'generated-1',
        kind: 'brush_replaced',
        date: '2027-01-22',
        note: null,
        isAssumed: true,
      },
    ]);
  });

  test('the default brush date updates when the app returns on a later day', async () => {
    const services = await openOnboardingStep('CareStep');

    await returnToForeground(services, '2027-01-24T09:00');

    expect(screen.getByRole('button', { name: 'Started using, Jan 24, 2027' })).toBeOnTheScreen();
  });

  test('an added dentist visit is stored with the selected date', async () => {
    const services = await openOnboardingStep('CareStep');
    await toggleSwitch('Add my last visit');
    await setPickerValue('date', '2026-11-03T12:00');

    await finishOnboarding();

    expect(readStoredCollection(services, 'careRecords')).toContainEqual(
      expect.objectContaining({ kind: 'dentist_visit', date: '2026-11-03' }),
    );
  });

  test('a dentist visit is not stored after its switch is toggled on and off', async () => {
    const services = await openOnboardingStep('CareStep');
    await toggleSwitch('Add my last visit');
    await toggleSwitch('Add my last visit');

    await finishOnboarding();

    expect(readStoredCollection(services, 'careRecords')).toMatchObject([
      { kind: 'brush_replaced' },
    ]);
  });

  test('the date picker has today as maximumDate', async () => {
    await openOnboardingStep('CareStep');

    await pressButton(/^Started using/);

    expect(screen.getByTestId('date-picker')).toHaveProp(
      'maximumDate',
      new Date('2027-01-22T12:00'),
    );
  });
});

describe('finishing', () => {
  test('PlanReview explains notifications before the permission is requested', async () => {
    const services = await openOnboardingStep('PlanReview');

    expect(screen.getByText('Next, allow notifications to get these reminders.')).toBeOnTheScreen();
    expect(services.notifier.state.promptCount).toBe(0);
  });

  test('denying the notification permission opens Home with the chosen plan', async () => {
    const services = await openOnboardingStep('MouthStep', {
      fakeNotifier: { promptAnswer: 'denied' },
    });
    await chooseSegment('Do you wear braces?', 'Yes');

    await finishOnboarding();

    expect(services.notifier.state).toMatchObject({
      permission: 'denied',
      pendingNotifications: [],
    });
    expect(screen.getByRole('button', { name: 'Start brushing' })).toHaveTextContent(/2:30/);
  });

  test('a double tap on "Looks good" stores one care record', async () => {
    const services = await openOnboardingStep('PlanReview');

    await doubleTapButton('Looks good');

    expect(readStoredCollection(services, 'careRecords')).toHaveLength(1);
  });

  test('a relaunch after finishing opens Home', async () => {
    const services = await openOnboardingStep('PlanReview');
    await finishOnboarding();

    await relaunchApp(services);

    expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
  });

  test('a relaunch before finishing opens Welcome', async () => {
    const services = await openOnboardingStep('PlanReview');

    await relaunchApp(services);

    expect(screen.getByRole('button', { name: 'Make my plan' })).toBeOnTheScreen();
  });
});
