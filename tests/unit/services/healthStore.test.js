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
  deleteObjects: jest.fn(),
  queryCategorySamples: jest.fn(async () => []),
  requestAuthorization: jest.fn(async () => true),
  saveCategorySample: jest.fn(async () => ({ uuid: 'sample-uuid' })),
}));

const SAMPLE_TYPE = 'HKCategoryTypeIdentifierToothbrushingEvent';
const startDate = new Date('2027-01-22T08:00');
const endDate = new Date('2027-01-22T08:02');
const healthStore = createHealthStore();

test('requestAccess asks for toothbrushing only', async () => {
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

test('writeBrushing saves a sample with a sync identifier and resolves to its id', async () => {
  const sampleId = await healthStore.writeBrushing(startDate, endDate, 'session-1');

  expect(saveCategorySample).toHaveBeenCalledWith(SAMPLE_TYPE, 0, startDate, endDate, {
    HKMetadataKeySyncIdentifier: 'session-1',
    HKMetadataKeySyncVersion: Date.now(),
  });
  expect(sampleId).toBe('sample-uuid');
});

test('writeBrushing rejects when nothing was saved', async () => {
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

test('readBrushing resolves to the ids and dates of each sample', async () => {
  const metadata = { HKMetadataKeySyncIdentifier: 'session-1' };
  queryCategorySamples.mockResolvedValueOnce([
    { uuid: 'sample-uuid', value: 0, startDate, endDate, metadata },
  ]);

  expect(await healthStore.readBrushing(startDate)).toEqual([
    { id: 'sample-uuid', syncId: 'session-1', startDate, endDate },
  ]);
});
