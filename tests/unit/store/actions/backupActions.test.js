import { createFakeServices } from '../../../../dev/createFakeServices';
import { createProState } from '../../../../dev/createProState';
import { createScenario } from '../../../../dev/scenarios';
import { loadAppStore } from '../../../utils/store';

/** Loads one install of the app with Pro. Its generated ids start with `installName`. */
async function loadInstall(installName, scenario) {
  const fakeServices = createFakeServices({
    preferences: { onboarded: true },
    ...createProState(new Date()),
    ...scenario,
  });
  const services = { ...fakeServices, createId: () => `${installName}-${fakeServices.createId()}` };
  return { ...(await loadAppStore(services)), services };
}

async function transferBackup(source, target) {
  await source.actions.exportBackup();
  target.services.files.state.fileToPick = source.services.files.state.sharedFiles[0];
  const { backup } = await target.actions.pickBackup();
  await target.actions.restoreBackup(backup);
}

const importHealthHistory = ({ actions }) => actions.importHealthHistory(() => {});
const getSessions = ({ store }) => store.getState().sessions;

test('ten years of sessions move to a new install unchanged', async () => {
  const source = await loadInstall('source', createScenario('ten-years', new Date()));
  const target = await loadInstall('target');

  await transferBackup(source, target);

  expect(getSessions(target)).toEqual(getSessions(source));
});

test('three Health samples imported on both installs stay three sessions', async () => {
  const source = await loadInstall('source');
  const target = await loadInstall('target');
  await importHealthHistory(source);
  await importHealthHistory(target);

  await transferBackup(source, target);

  expect(getSessions(target)).toHaveLength(3);
});

test('a session deleted on the old install is not imported on the new one', async () => {
  const source = await loadInstall('source');
  const target = await loadInstall('target');
  await importHealthHistory(source);
  source.actions.deleteSession(getSessions(source)[0].id);
  await transferBackup(source, target);

  await importHealthHistory(target);

  expect(getSessions(target)).toHaveLength(2);
});

test('a backup includes a session that storage could not write', async () => {
  const source = await loadInstall('source');
  const target = await loadInstall('target');
  source.services.storage.faults.shouldFailWrite = () => true;
  source.actions.saveManualSession({ startDate: new Date(), durationSec: 120, flossed: false });

  await transferBackup(source, target);

  expect(getSessions(target)).toHaveLength(1);
});

test('Delete all data drops a pending celebration', async () => {
  const { store, actions } = await loadInstall('source');
  store.setState({ pendingMilestone: 3 });

  await actions.deleteAllData();

  expect(store.getState().pendingMilestone).toBeNull();
});
