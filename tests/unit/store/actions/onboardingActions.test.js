import { createFakeServices } from '../../../../dev/createFakeServices';
import { getDayIndex, parseIsoDate } from '../../../../src/domain/days';
import { createDraft } from '../../../../src/domain/onboarding';
import { DEFAULT_PLAN } from '../../../../src/domain/plan';
import { createAppStore } from '../../../../src/store/createAppStore';
import { buildTestBackup } from '../../../utils/backups';
import { buildBrushRecord } from '../../../utils/care';
import { loadAppStore } from '../../../utils/store';

const draft = {
  ...createDraft(parseIsoDate('2027-01-22')),
  plan: { ...DEFAULT_PLAN, targetSec: 180 },
};

test('completeOnboarding stores plan, reminders, careRecords and onboarded in one update', async () => {
  const { store, actions } = await createAppStore(createFakeServices());
  const publishedStates = [];
  store.subscribe((state) => publishedStates.push(state));

  actions.completeOnboarding(draft);

  expect(publishedStates).toMatchObject([
    {
      plan: { targetSec: 180 },
      reminders: { morning: { enabled: true } },
      careRecords: [{ kind: 'brush_replaced' }],
      preferences: { onboarded: true },
    },
  ]);
});

test('completeOnboarding preserves preferences.language', async () => {
  const { store, actions } = await createAppStore(createFakeServices());
  actions.updatePreferences({ language: 'hi' });

  actions.completeOnboarding(draft);

  expect(store.getState().preferences.language).toBe('hi');
});

test.each([
  ['replaces the default brush date', 0, ['2026-11-01']],
  ['keeps an entered brush date', 2, ['2027-01-20', '2026-11-01']],
])('restoreBackup after completeOnboarding %s', async (_description, daysAgo, expectedDates) => {
  const { actions, store } = await loadAppStore(createFakeServices());
  actions.completeOnboarding(createDraft(getDayIndex(new Date()) - daysAgo));

  await actions.restoreBackup(buildTestBackup({ careRecords: [buildBrushRecord('2026-11-01')] }));

  expect(store.getState().careRecords.map(({ date }) => date)).toEqual(expectedDates);
});
