import { createFakeServices } from '../../../dev/createFakeServices';
import { buildAchievement } from '../../utils/achievements';
import { launchRuntime } from '../../utils/launchRuntime';
import { buildDailySessions, buildSession } from '../../utils/sessions';

const earlySessions = [buildSession('2027-01-20T06:00')];

function listUnlockedIds(store) {
  return store.getState().achievements.map(({ id }) => id);
}

test('a launch unlocks a badge that was earned but not stored', async () => {
  const { store } = await launchRuntime(createFakeServices({ sessions: earlySessions }));

  expect(listUnlockedIds(store)).toEqual(['earlyBird']);
});

test('a stored badge is not unlocked again while the achievements are unreadable', async () => {
  const services = createFakeServices({
    sessions: earlySessions,
    achievements: [buildAchievement('earlyBird')],
  });
  services.storage.faults.shouldFailRead = (key) => key.endsWith('.achievements');

  const { store } = await launchRuntime(services);

  expect(listUnlockedIds(store)).toEqual([]);
});

test('a badge earned during a read failure unlocks when the read succeeds', async () => {
  const services = createFakeServices({ sessions: buildDailySessions('2027-01-21', 6) });
  services.storage.faults.shouldFailRead = (key) => key.endsWith('.sessions');
  const { actions, store } = await launchRuntime(services);
  actions.saveManualSession({ startDate: new Date(), durationSec: 120 });

  services.storage.faults.shouldFailRead = () => false;
  await jest.advanceTimersByTimeAsync(5000);

  expect(listUnlockedIds(store)).toContain('streak7');
});
