import { createFakeServices } from '../../../../dev/createFakeServices';
import { createProState } from '../../../../dev/createProState';
import { createScenario } from '../../../../dev/scenarios';
import { parseIsoDate } from '../../../../src/domain/days';
import { createDraft } from '../../../../src/domain/onboarding';
import { selectCareSummaries } from '../../../../src/store/careSelectors';
import { buildTestBackup } from '../../../utils/backups';
import { buildBrushRecord } from '../../../utils/care';
import { setClock } from '../../../utils/clock';
import { loadAppStore } from '../../../utils/store';

/** Loads an onboarded installation with Pro. Its generated ids start with `idPrefix`. */
async function loadInstallation(idPrefix, scenario) {
  const fakeServices = createFakeServices({
    preferences: { onboarded: true },
    ...createProState(new Date()),
    ...scenario,
  });
  const services = { ...fakeServices, createId: () => `${idPrefix}-${fakeServices.createId()}` };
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

test('ten years of sessions are restored unchanged on a new installation', async () => {
  const source = await loadInstallation('source', createScenario('ten-years', new Date()));
  const target = await loadInstallation('target');

  await transferBackup(source, target);

  expect(getSessions(target)).toEqual(getSessions(source));
});

test('a restore leaves 3 sessions when both installations imported the same 3 samples', async () => {
  const source = await loadInstallation('source');
  const target = await loadInstallation('target');
  await importHealthHistory(source);
  await importHealthHistory(target);

  await transferBackup(source, target);

  expect(getSessions(target)).toHaveLength(3);
});

test('an import after a restore excludes a session that was deleted before the backup', async () => {
  const source = await loadInstallation('source');
  const target = await loadInstallation('target');
  await importHealthHistory(source);
  source.actions.deleteSession(getSessions(source)[0].id);
  await transferBackup(source, target);

  await importHealthHistory(target);

  expect(getSessions(target)).toHaveLength(2);
});

test('a backup includes a session whose storage write failed', async () => {
  const source = await loadInstallation('source');
  const target = await loadInstallation('target');
  source.services.storage.faults.shouldFailWrite = () => true;
  source.actions.saveManualSession({ startDate: new Date(), durationSec: 120, flossed: false });

  await transferBackup(source, target);

  expect(getSessions(target)).toHaveLength(1);
});

test.each([
  { exportDate: '2027-01-22', brushDate: '2027-01-05', expectedDayCount: 90 },
  { exportDate: '2027-04-19', brushDate: '2027-01-30', expectedDayCount: 10 },
])(
  'after onboarding on 20 April, a backup of $exportDate with a brush of $brushDate gives remainingDayCount $expectedDayCount',
  async ({ exportDate, brushDate, expectedDayCount }) => {
    setClock(`${exportDate}T20:00`);
    const backup = buildTestBackup({ careRecords: [buildBrushRecord(brushDate)] });
    setClock('2027-04-20T09:00');
    const { store, actions } = await loadAppStore(createFakeServices());
    actions.completeOnboarding(createDraft(parseIsoDate('2027-04-20')));

    await actions.restoreBackup(backup);

    const { remainingDayCount } = selectCareSummaries(store.getState()).brush_replaced;
    expect(remainingDayCount).toBe(expectedDayCount);
  },
);
