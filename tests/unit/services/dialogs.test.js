import { Alert, AppState } from 'react-native';

import { createDialogs } from '../../../src/services/dialogs';

const ALERT = {
  title: 'Delete?',
  message: 'This cannot be undone.',
  buttons: [
    { id: 'confirm', label: 'Delete', style: 'destructive' },
    { id: 'cancel', label: 'Cancel', style: 'cancel' },
  ],
};

beforeEach(() => {
  AppState.currentState = 'active';
});

test('showAlert converts each button label to the text of a system button', async () => {
  const showSystemAlert = jest.spyOn(Alert, 'alert');

  createDialogs().showAlert(ALERT);
  await jest.advanceTimersByTimeAsync(0);

  expect(showSystemAlert).toHaveBeenCalledWith('Delete?', 'This cannot be undone.', [
    { text: 'Delete', style: 'destructive', onPress: expect.any(Function) },
    { text: 'Cancel', style: 'cancel', onPress: expect.any(Function) },
  ]);
});

test('an alert resolves to the id of the pressed button', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons[1].onPress());

  await expect(createDialogs().showAlert(ALERT)).resolves.toBe('cancel');
});
