import {
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  deleteObjects,
  queryCategorySamples,
  requestAuthorization,
  saveCategorySample,
} from '@kingstinct/react-native-healthkit';

const SAMPLE_TYPE = 'HKCategoryTypeIdentifierToothbrushingEvent';
const NOT_APPLICABLE_VALUE = 0;
const NO_LIMIT = 0;

/**
 * @typedef {object} Sample
 * @property {string} id
 * @property {Date} startDate
 * @property {Date} endDate
 * @property {boolean} isOwn Whether this app wrote the sample.
 * @property {string} [syncId] The identifier that the writing app gave to the sample.
 */

async function hasWriteAccess() {
  return authorizationStatusFor(SAMPLE_TYPE) === AuthorizationStatus.sharingAuthorized;
}

/** Toothbrushing events in Apple Health. Each method rejects when HealthKit fails. */
export function createHealthStore() {
  return {
    /**
     * Shows the system prompt if it was never shown, and resolves to whether writing is allowed.
     * iOS does not reveal whether reading is.
     */
    async requestAccess() {
      await requestAuthorization({ toShare: [SAMPLE_TYPE], toRead: [SAMPLE_TYPE] });
      return hasWriteAccess();
    },

    /** Resolves to whether writing is allowed, without a prompt. */
    hasWriteAccess,

    /** Writes a sample that replaces any earlier one with `syncId`, and resolves to its id. */
    async writeBrushing(startDate, endDate, syncId) {
      // The library's types name these keys HKSyncIdentifier and HKSyncVersion, but it passes keys
      // through unchanged, and HealthKit's raw keys have the MetadataKey infix.
      const metadata = {
        HKMetadataKeySyncIdentifier: syncId,
        // HealthKit replaces a sample only for a greater version.
        HKMetadataKeySyncVersion: Date.now(),
      };
      const sample = await saveCategorySample(
        SAMPLE_TYPE,
        NOT_APPLICABLE_VALUE,
        startDate,
        endDate,
        metadata,
      );
      if (!sample) throw new Error('saveCategorySample resolved to undefined');
      return sample.uuid;
    },

    deleteSample: (sampleId) => deleteObjects(SAMPLE_TYPE, { uuid: sampleId }),

    /**
     * Resolves to the Samples that overlap the range from `sinceDate` to the optional `untilDate`.
     * Without read access, these are only the samples that this app wrote.
     */
    async readBrushing(sinceDate, untilDate) {
      const samples = await queryCategorySamples(SAMPLE_TYPE, {
        limit: NO_LIMIT,
        ascending: true,
        filter: { date: { startDate: sinceDate, endDate: untilDate } },
      });
      const { bundleIdentifier } = currentAppSource();
      return samples.map(({ uuid, startDate, endDate, metadata, sourceRevision }) => ({
        id: uuid,
        startDate,
        endDate,
        isOwn: sourceRevision.source.bundleIdentifier === bundleIdentifier,
        syncId: metadata.HKMetadataKeySyncIdentifier,
      }));
    },
  };
}
