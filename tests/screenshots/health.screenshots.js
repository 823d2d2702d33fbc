import { defineScreenshot, t } from './defineScreenshot';

async function openHealthSettings({ openScenario, tapButton, pressControl }, overrides) {
  await openScenario('pro', overrides);
  await tapButton('home.openSettings');
  await pressControl('button', new RegExp(`^${t('health.title')}`));
}

async function enableSync(app, overrides) {
  await openHealthSettings(app, overrides);
  await app.pressControl('switch', t('health.sync.title'));
}

async function startImport(app, fakeHealth) {
  await enableSync(app, { fakeHealth });
  await app.tapButton('health.import.start');
}

defineScreenshot('health', (app) => openHealthSettings(app));
defineScreenshot('health-denied', (app) =>
  enableSync(app, { fakeHealth: { isWriteAllowed: false } }),
);
defineScreenshot('health-imported', (app) => startImport(app));
defineScreenshot('health-import-empty', (app) => startImport(app, { isReadAllowed: false }));
defineScreenshot('health-import-failed', (app) =>
  startImport(app, { failingMethods: ['readBrushing'] }),
);

defineScreenshot('health-importing', async (app) => {
  await startImport(app, { delaysMs: { readBrushing: 10_000 } });
  await app.page.clock.fastForward(10_000);
});

defineScreenshot('health-queued', (app) =>
  enableSync(app, {
    healthQueue: [{ id: 'deleted', startedAt: '2027-01-22T07:00:00Z', healthSampleId: null }],
    fakeHealth: { failingMethods: ['readBrushing'] },
  }),
);

defineScreenshot('health-locked', async (app) => {
  await openHealthSettings(app);
  await app.page.evaluate(() => window.services.billing.refundPurchase());
});
