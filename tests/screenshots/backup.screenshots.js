import { defineScreenshot } from './defineScreenshot';
import { createScenario } from '../../dev/scenarios';
import { serializeBackup } from '../../src/store/backupFile';
import { buildTestBackup } from '../utils/backups';
import { DEFAULT_NOW } from '../utils/clock';

function buildScenarioBackupText(scenarioName, changes) {
  const now = new Date(DEFAULT_NOW);
  const { sessions, achievements, careRecords } = createScenario(scenarioName, now);
  const backup = buildTestBackup({ sessions, achievements, careRecords });
  return serializeBackup({ ...backup, exportedAt: now.toISOString(), ...changes });
}

async function openBackups({ openScenario, tapButton }, scenarioName = 'free') {
  await openScenario(scenarioName);
  await tapButton('settings.title');
  await tapButton('backups.title');
}

async function chooseFile({ page, tapButton }, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton('restoreBackup.chooseFile'),
  ]);
  await fileChooser.setFiles({
    name: 'glint-backup-2027-01-22.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

async function chooseFileOnFreshInstall(fixtures, text) {
  await fixtures.openScenario('fresh-install');
  await fixtures.tapButton('welcome.restore');
  await chooseFile(fixtures, text);
}

async function previewMerge(fixtures) {
  await openBackups(fixtures);
  await fixtures.tapButton('restoreBackup.title');
  await chooseFile(fixtures, buildScenarioBackupText('streak-at-risk'));
}

async function openDeleteConfirmation({ openScenario, tapButton }) {
  await openScenario('free');
  await tapButton('settings.title');
  await tapButton('deleteAllData.title');
}

defineScreenshot('backups', openBackups);
defineScreenshot('backups-first-day', (fixtures) => openBackups(fixtures, 'first-day'));

defineScreenshot('backups-failed', async (fixtures) => {
  await openBackups(fixtures);
  await fixtures.page.evaluate(() => {
    window.services.crashReporter.reportError = () => {};
    window.services.files.shareFile = () => Promise.reject(new Error('No space left'));
  });
  await fixtures.tapButton('backups.backUp');
});

defineScreenshot('backups-exporting', async (fixtures) => {
  await openBackups(fixtures);
  await fixtures.page.evaluate(() => {
    window.services.files.shareFile = () => new Promise(() => {});
  });
  await fixtures.tapButton('backups.spreadsheet');
});

defineScreenshot('restore', async ({ openScenario, tapButton }) => {
  await openScenario('fresh-install');
  await tapButton('welcome.restore');
});

defineScreenshot('restore-preview', (fixtures) =>
  chooseFileOnFreshInstall(fixtures, buildScenarioBackupText('ten-years')),
);
defineScreenshot('restore-preview-merge', previewMerge);
defineScreenshot('restore-foreign', (fixtures) => chooseFileOnFreshInstall(fixtures, '{}'));

defineScreenshot('restore-invalid', (fixtures) =>
  chooseFileOnFreshInstall(fixtures, buildScenarioBackupText('free', { sessions: [{}] })),
);

defineScreenshot('restore-unsaved', async (fixtures) => {
  await previewMerge(fixtures);
  await fixtures.page.evaluate(() => {
    window.services.storage.setItem = () => Promise.reject(new Error('No space left'));
  });
  await fixtures.tapButton('restoreBackup.confirm');
});

defineScreenshot('restore-done', async (fixtures) => {
  await chooseFileOnFreshInstall(fixtures, buildScenarioBackupText('free'));
  await fixtures.tapButton('restoreBackup.confirm');
});

defineScreenshot('delete-all-data', openDeleteConfirmation);

defineScreenshot('delete-all-data-done', async (fixtures) => {
  await openDeleteConfirmation(fixtures);
  await fixtures.tapButton('deleteAllData.confirm');
});
