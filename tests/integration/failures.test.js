import { screen } from '@testing-library/react-native';

import { pressButton } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { readStoredCollection } from '../utils/store';
import { completeSession } from '../utils/timer';

describe('storage', () => {
  test('a failed write shows the save failure alert', async () => {
    const services = await renderApp();
    services.storage.faults.shouldFailWrite = () => true;

    await completeSession(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/aren’t saved yet/);
  });

  test('Try again stores the session and removes the alert once writes succeed', async () => {
    const services = await renderApp();
    services.storage.faults.shouldFailWrite = () => true;
    await completeSession(services);
    services.storage.faults.shouldFailWrite = () => false;

    await pressButton('Try again');

    expect(readStoredCollection(services, 'sessions')).toHaveLength(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a render error', () => {
  async function crashSessionComplete() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await renderApp();
    services.crashReporter.reportError = jest.fn();
    services.Switch = () => {
      throw new Error('Injected render error');
    };
    await completeSession(services);
    return services;
  }

  test('is passed to crashReporter.reportError', async () => {
    const services = await crashSessionComplete();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(
      new Error('Injected render error'),
    );
  });

  test('is cleared by Try again, which opens Home with the saved session', async () => {
    await crashSessionComplete();

    await pressButton('Try again');

    expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  });
});
