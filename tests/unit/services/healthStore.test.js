import {
  authorizationStatusFor,
  deleteObjects,
  queryCategorySamples,
  requestAuthorization,
  saveCategorySample,
} from '@kingstinct/react-native-healthkit';

import { createHealthStore } from '../../../src/services/healthStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { sharingAuthorized: 2 },
  authorizationStatusFor: jest.fn(),
  currentAppSource: () => ({ bundleIdentifier: 'app.glint.brushing' }),
  deleteObjects: jest.fn(),
  queryCategorySamples: jest.fn(async () => []),
  requestAuthorization: jest.fn(async () => true),
  saveCategorySample: jest.fn(async () => ({ uuid: 'sample-uuid' })),
}));

const SAMPLE_TYPE = 'HKCategoryTypeIdentifierToothbrushingEvent';
const startDate = new Date('2027-01-22T08:00');
const endDate = new Date('2027-01-22T08:02');
const healthStore = createHealthStore();

function buildLibrarySample(bundleIdentifier, metadata = {}) {
  const sourceRevision = { source: { bundleIdentifier } };
  return { uuid: 'sample-uuid', value: 0, startDate, endDate, metadata, sourceRevision };
}

test('requestAccess requests read and write access to toothbrushing events only', async () => {
  await healthStore.requestAccess();

  expect(requestAuthorization).toHaveBeenCalledWith({
    toShare: [SAMPLE_TYPE],
    toRead: [SAMPLE_TYPE],
  });
});

test.each([
  [0, false],
  [1, false],
  [2, true],
])('requestAccess resolves authorization status %i to %s', async (status, expectedResult) => {
  authorizationStatusFor.mockReturnValueOnce(status);

  expect(await healthStore.requestAccess()).toBe(expectedResult);
  expect(authorizationStatusFor).toHaveBeenCalledWith(SAMPLE_TYPE);
});

test('hasWriteAccess does not call requestAuthorization', async () => {
  await healthStore.hasWriteAccess();

  expect(requestAuthorization).not.toHaveBeenCalled();
});

test('writeBrushing saves a sample with a sync identifier and resolves to its id', async () => {
  const sampleId = await healthStore.writeBrushing(startDate, endDate, 'session-1');

  expect(saveCategorySample).toHaveBeenCalledWith(SAMPLE_TYPE, 0, startDate, endDate, {
    HKMetadataKeySyncIdentifier: 'session-1',
    HKMetadataKeySyncVersion: Date.now(),
  });
  expect(sampleId).toBe('sample-uuid');
});

test('writeBrushing rejects when saveCategorySample resolves to undefined', async () => {
  saveCategorySample.mockResolvedValueOnce(undefined);

  await expect(healthStore.writeBrushing(startDate, endDate, 'session-1')).rejects.toThrow(
    'saveCategorySample resolved to undefined',
  );
});

test('deleteSample filters by uuid alone', async () => {
  await healthStore.deleteSample('sample-uuid');

  expect(deleteObjects).toHaveBeenCalledWith(SAMPLE_TYPE, { uuid: 'sample-uuid' });
});

test('readBrushing queries the date range with no limit', async () => {
  await healthStore.readBrushing(startDate, endDate);

  expect(queryCategorySamples).toHaveBeenCalledWith(SAMPLE_TYPE, {
    limit: 0,
    ascending: true,
    filter: { date: { startDate, endDate } },
  });
});

test('readBrushing converts a sample of this app, with its syncId and isOwn true', async () => {
  const metadata = { HKMetadataKeySyncIdentifier: 'session-1' };
  queryCategorySamples.mockResolvedValueOnce([buildLibrarySample('app.glint.brushing', metadata)]);

  expect(await healthStore.readBrushing(startDate)).toEqual([
    { id: 'sample-uuid', syncId: 'session-1', isOwn: true, startDate, endDate },
  ]);
});

test('readBrushing sets isOwn to false for another bundleIdentifier', async () => {
  queryCategorySamples.mockResolvedValueOnce([buildLibrarySample('com.example.brush')]);

  expect(await healthStore.readBrushing(startDate)).toMatchObject([{ isOwn: false }]);
});
