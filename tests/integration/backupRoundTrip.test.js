import { createScenario } from '../../dev/scenarios';
import { advanceSeconds, pressButton } from '../utils/interactions';
import { relaunchApp, renderApp } from '../utils/renderApp';
import { buildSession } from '../utils/sessions';
import { readStoredCollection } from '../utils/store';
import { completeSession } from '../utils/timer';

const RESTORED_COLLECTION_NAMES = [
  'sessions',
  'flossDates',
  'milestones',
  'dentistAppointment',
  'plan',
  'reminders',
  'careRecords',
  'pinnedStats',
  'achievements',
  'preferences',
];

function readRestoredCollections(services) {
  return RESTORED_COLLECTION_NAMES.map((name) => readStoredCollection(services, name));
}

async function openBackups() {
  await pressButton('Settings');
  await pressButton(/^Backups/);
}

async function restoreSharedFile({ files }) {
  files.state.fileToPick = files.state.sharedFiles[0];
  await pressButton(/^Restore a backup/);
  await pressButton('Choose a file');
  await pressButton('Restore this backup');
  await advanceSeconds(1);
}

test('restores every collection after deleteAllData', async () => {
  const services = await renderApp({
    ...createScenario('free', new Date()),
    flossDates: ['2027-01-10'],
    dentistAppointment: { date: '2027-03-01' },
    plan: { targetSec: 150, braces: true, brushType: 'electric', startQuadrantId: 'lowerLeft' },
    pinnedStats: [{ statId: 'heatmap', position: 0 }],
    preferences: { theme: 'dark', soundId: 'marimba', dayStartHour: 4 },
  });
  const expectedCollections = readRestoredCollections(services);
  await openBackups();
  await pressButton('Back up now');
  await pressButton('Back');
  await pressButton('Delete all data');
  await pressButton('Delete everything');

  await restoreSharedFile(services);
  await relaunchApp(services);

  expect(readRestoredCollections(services)).toEqual(expectedCollections);
});

test('restoring twice keeps the backed-up session and a newer one, once each', async () => {
  const services = await renderApp({
    sessions: [buildSession('2027-01-20T08:00', { id: 'older' })],
  });
  await openBackups();
  await pressButton('Back up now');
  await relaunchApp(services);
  await completeSession(services);
  await pressButton('Done');
  await openBackups();

  await restoreSharedFile(services);
  await restoreSharedFile(services);

  expect(readStoredCollection(services, 'sessions').map(({ id }) => id)).toEqual([
    'older',
    'generated-1',
  ]);
});
