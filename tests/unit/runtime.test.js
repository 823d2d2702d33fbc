import { createFakeServices } from '../../dev/createFakeServices';
import { launchRuntime } from '../utils/launchRuntime';
import { buildSession } from '../utils/sessions';

const earlySessions = [buildSession('2027-01-20T06:00')];

function listUnlockedIds(store) {
  return store.getState().achievements.map(({ id }) => id);
}

test('a launch unlocks a badge that was earned but not stored', async () => {
  const { store } = await launchRuntime(createFakeServices({ sessions: earlySessions }));

  expect(listUnlockedIds(store)).toEqual(['earlyBird']);
});
