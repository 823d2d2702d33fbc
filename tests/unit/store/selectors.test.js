import { createFakeServices } from '../../../dev/createFakeServices';
import { MINUTE_MS } from '../../../src/domain/days';
import { selectStatistics } from '../../../src/store/selectors';
import { buildDailySessions } from '../../utils/sessions';
import { loadAppStore } from '../../utils/store';

test('statistics are not computed again while the sessions and the day are unchanged', async () => {
  const { store, actions } = await loadAppStore(
    createFakeServices({ sessions: buildDailySessions('2027-01-22', 3) }),
  );
  const statistics = selectStatistics(store.getState());

  actions.updatePreferences({ theme: 'dark' });
  store.setState({ nowMs: Date.now() + MINUTE_MS });

  expect(selectStatistics(store.getState())).toBe(statistics);
});
