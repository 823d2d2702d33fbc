import { createDialogs } from '../../../src/services/dialogs';
import { mockSystemAlerts } from '../../utils/systemAlerts';

const ALERT = {
  title: 'Delete?',
  message: 'This cannot be undone.',
  buttons: [
    { id: 'confirm', label: 'Delete', style: 'destructive' },
    { id: 'cancel', label: 'Cancel', style: 'cancel' },
  ],
};

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

test('showAlert converts each button label to the text of a system button', async () => {
  const { shownAlerts } = mockSystemAlerts();

  createDialogs().showAlert(ALERT);
  await flushPromises();

  expect(shownAlerts).toMatchObject([
    {
      title: 'Delete?',
      message: 'This cannot be undone.',
      buttons: [
        { text: 'Delete', style: 'destructive' },
        { text: 'Cancel', style: 'cancel' },
      ],
    },
  ]);
});

test('showAlert resolves to the id of the pressed button', async () => {
  const { pressAlertButton } = mockSystemAlerts();
  const result = createDialogs().showAlert(ALERT);
  await flushPromises();

  pressAlertButton('Delete');

  await expect(result).resolves.toBe('confirm');
});

test.each([[['inactive', 'active']], [['active', 'background', 'active']]])(
  'showAlert in the background shows one alert after the AppState changes %j',
  async (appStates) => {
    const { setAppState, shownAlerts } = mockSystemAlerts();
    setAppState('background');
    createDialogs().showAlert(ALERT);
    await flushPromises();

    for (const appState of appStates) {
      setAppState(appState);
      await flushPromises();
    }

    expect(shownAlerts).toHaveLength(1);
  },
);
