import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressControl, toggleSwitch } from '../utils/interactions';
import { openOnboardingStep } from '../utils/onboarding';
import { chooseSegment } from '../utils/settings';

/** Opens the step `routeName`, and reports a layout of `height` points for its scene. */
async function openScene(routeName, height = 200) {
  await openOnboardingStep(routeName);
  fireEvent(screen.getByTestId('scene-frame'), 'layout', {
    nativeEvent: { layout: { width: 360, height } },
  });
}

function listAccessoryIds() {
  return within(screen.getByTestId('scene-frame'))
    .queryAllByTestId(/^accessory-/, { includeHiddenElements: true })
    .map(({ props }) => props.testID.replace('accessory-', ''));
}

test('the AgeStep scene shows the selected ageBand', async () => {
  await openScene('AgeStep');

  await pressControl('radio', /^Teen/);

  expect(listAccessoryIds()).toEqual(['teen']);
});

test.each([
  ['Which brush do you use?', 'Electric', ['electric']],
  ['Are your gums sensitive?', 'Yes', ['manual', 'sensitiveGums']],
  ['Do you wear braces?', 'Yes', ['manual', 'braces']],
])(
  'answering "%s" with %s shows %j in the MouthStep scene',
  async (question, answer, expectedIds) => {
    await openScene('MouthStep');

    await chooseSegment(question, answer);

    expect(listAccessoryIds()).toEqual(expectedIds);
  },
);

test('the TimesStep scene omits a deselected time', async () => {
  await openScene('TimesStep');

  await pressControl('checkbox', /^Morning/);

  expect(listAccessoryIds()).toEqual(['evening']);
});

test.each([
  [/^Floss every day/, ['flossBox', 'flossThread']],
  [/^No goal for now/, ['flossBox']],
])('selecting %s shows %j in the FlossStep scene', async (optionName, expectedIds) => {
  await openScene('FlossStep');

  await pressControl('radio', optionName);

  expect(listAccessoryIds()).toEqual(expectedIds);
});

test('the CareStep scene adds the calendar when a dentist visit is added', async () => {
  await openScene('CareStep');

  await toggleSwitch('Add my last visit');

  expect(listAccessoryIds()).toEqual(['manual', 'calendar']);
});

test('the scene is omitted when its frame is 40 points high', async () => {
  await openScene('AgeStep', 40);

  expect(screen.getByTestId('scene-frame')).toBeEmptyElement();
});
