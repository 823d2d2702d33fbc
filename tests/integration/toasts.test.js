import { screen } from '@testing-library/react-native';

import { renderHistory } from '../utils/history';
import { advanceSeconds, openTab, pressButton, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';
import { buildSession } from '../utils/sessions';

describe('a toast on Home', () => {
  const message = 'This morning logged at 7:30 AM';

  async function renderToast() {
    const services = await renderApp({ sessions: [buildSession('2027-01-22T19:00')] });
    await pressButton('Morning, Tap if done');
    return services;
  }

  test('is announced to VoiceOver', async () => {
    const services = await renderToast();

    expect(services.device.state.announcements).toEqual([
      expect.stringMatching(/^This morning logged/),
    ]);
  });

  test.each([
    ['another tab', 'History'],
    ['a pushed screen', 'Settings'],
    ['a sheet', 'Evening, Done at 7:00 PM'],
  ])('is dismissed when %s opens', async (_, buttonName) => {
    await renderToast();

    await pressButton(buttonName);

    expect(screen.queryByText(message)).toBeNull();
  });

  test('is dismissed when its action is pressed', async () => {
    await renderToast();

    await pressButton('Undo');

    expect(screen.queryByText(message)).toBeNull();
  });

  test('is dismissed after 5 s', async () => {
    await renderToast();

    await advanceSeconds(5);

    expect(screen.queryByText(message)).toBeNull();
  });

  test('is replaced by the next toast, which gets its own 5 s timeout', async () => {
    await renderToast();
    await advanceSeconds(4);

    await pressControl('checkbox', 'Floss');
    await advanceSeconds(4);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Floss logged/);
  });
});

describe('a toast that a closing sheet shows on History', () => {
  const message = 'Session deleted';

  async function renderToast() {
    await renderHistory({
      sessions: [buildSession('2027-01-20T09:00'), buildSession('2027-01-22T08:00')],
    });
    await pressButton(/^8:00 AM/);
    await pressButton('Delete session');
  }

  test('stays when selecting a day changes only the route params', async () => {
    await renderToast();

    await pressButton(/January 20, 2027/);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('is dismissed when another tab opens', async () => {
    await renderToast();

    await openTab('Home');

    expect(screen.queryByText(message)).toBeNull();
  });
});
