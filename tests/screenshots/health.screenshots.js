import { defineScreenshot, t } from './defineScreenshot';

async function openHealthSettings({ openScenario, tapButton, pressControl }, overrides) {
  await openScenario('pro', overrides);
  await tapButton('settings.title');
  await pressControl('button', new RegExp(`^${t('health.title')}`));
}

async function enableSync(fixtures, overrides) {
  await openHealthSettings(fixtures, overrides);
  await fixtures.pressControl('switch', t('health.sync.title'));
}

async function startImport(fixtures, fakeHealth) {
  await enableSync(fixtures, { fakeHealth });
  await fixtures.tapButton('health.import.start');
}

defineScreenshot('health', (fixtures) => openHealthSettings(fixtures));
defineScreenshot('health-denied', (fixtures) =>
  enableSync(fixtures, { fakeHealth: { isWriteAllowed: false } }),
);
defineScreenshot('health-imported', (fixtures) => startImport(fixtures));
defineScreenshot('health-import-empty', (fixtures) =>
  startImport(fixtures, { isReadAllowed: false }),
);
defineScreenshot('health-import-failed', (fixtures) =>
  startImport(fixtures, { failingMethods: ['readBrushing'] }),
);

defineScreenshot('health-importing', async (fixtures) => {
  await startImport(fixtures, { delaysMs: { readBrushing: 10_000 } });
  await fixtures.page.clock.fastForward(10_000);
});

defineScreenshot('health-queued', (fixtures) =>
  enableSync(fixtures, {
    healthQueue: [{ id: 'deleted', startedAt: '2027-01-22T07:00:00Z', healthSampleId: null }],
    fakeHealth: { failingMethods: ['readBrushing'] },
  }),
);

defineScreenshot('health-locked', async (fixtures) => {
  await openHealthSettings(fixtures);
  await fixtures.page.evaluate(() => window.services.billing.refundPurchase());
});
