import { createFakeServices } from '../../../../dev/createFakeServices';
import { parseIsoDate } from '../../../../src/domain/days';
import { createDraft } from '../../../../src/domain/onboarding';
import { DEFAULT_PLAN } from '../../../../src/domain/plan';
import { createAppStore } from '../../../../src/store/createAppStore';

const draft = {
  ...createDraft(parseIsoDate('2027-01-22')),
  plan: { ...DEFAULT_PLAN, targetSec: 180 },
};

test('completeOnboarding applies the whole draft in one update', () => {
  const { store, actions } = createAppStore(createFakeServices());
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

test('completeOnboarding keeps the language chosen on the welcome screen', () => {
  const { store, actions } = createAppStore(createFakeServices());
  actions.updatePreferences({ language: 'hi' });

  actions.completeOnboarding(draft);

  expect(store.getState().preferences.language).toBe('hi');
});
