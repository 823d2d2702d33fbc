import { act } from '@testing-library/react-native';

import { createDialogs } from '../../src/services/dialogs';
import { setClock } from '../utils/clock';
import { advanceSeconds, returnToForeground } from '../utils/interactions';
import { createTestServices, launchApp } from '../utils/renderApp';
import { readStoredCollection } from '../utils/store';
import { mockSystemAlerts } from '../utils/systemAlerts';
import { skipAreas, startBrushing } from '../utils/timer';

describe('after 3 areas are skipped in their first second and the timer ends in the background', () => {
  let services;
  let systemAlerts;

  beforeEach(async () => {
    systemAlerts = mockSystemAlerts();
    services = createTestServices();
    Object.assign(services.dialogs, createDialogs());
    await launchApp(services);
    await startBrushing();
    await skipAreas(3);

    systemAlerts.setAppState('background');
    setClock('2027-01-22T20:02');
    // Background audio keeps JavaScript running, so the next tick ends the timer.
    await advanceSeconds(1);
  });

  async function unlockPhone() {
    systemAlerts.setAppState('active');
    await returnToForeground(services);
  }

  test('unlocking shows one system alert with Save and Discard', async () => {
    await unlockPhone();

    expect(systemAlerts.shownAlerts).toMatchObject([
      {
        title: 'Save this session?',
        buttons: [{ text: 'Save as incomplete' }, { text: 'Discard' }],
      },
    ]);
  });

  test('Save in that alert stores an incomplete session with areasDone 9', async () => {
    await unlockPhone();

    await act(async () => systemAlerts.pressAlertButton('Save as incomplete'));
    await advanceSeconds(0);

    expect(readStoredCollection(services, 'sessions')).toMatchObject([
      { completed: false, areasDone: 9 },
    ]);
  });
});
