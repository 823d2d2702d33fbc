import { simulateCall } from './simulateCall';
import { createLocalDate, getDayIndex, MINUTE_MS } from '../src/domain/days';

/** Builds the stored form of a two-minute sample that another app wrote. */
export function createHealthSample(startDate) {
  const startMs = startDate.getTime();
  return { id: `sample-${startMs}`, startMs, endMs: startMs + 2 * MINUTE_MS };
}

function createDefaultSamples() {
  const todayIndex = getDayIndex(new Date());
  return [3, 2, 1].map((daysAgo) => createHealthSample(createLocalDate(todayIndex - daysAgo)));
}

export function createFakeHealth(initialState) {
  const state = {
    // A sample has a `syncId` only when this app wrote it.
    samples: createDefaultSamples(),
    isWriteAllowed: true,
    isReadAllowed: true,
    writeCount: 0,
    calls: [],
    delaysMs: {},
    failingMethods: [],
    ...initialState,
  };

  return {
    async requestAccess() {
      await simulateCall(state, 'requestAccess');
      return state.isWriteAllowed;
    },
    hasWriteAccess: async () => state.isWriteAllowed,
    async writeBrushing(startDate, endDate, syncId) {
      await simulateCall(state, 'writeBrushing');
      if (!state.isWriteAllowed) throw new Error('writeBrushing requires write access');
      const id = `written-${(state.writeCount += 1)}`;
      state.samples = [
        ...state.samples.filter((sample) => sample.syncId !== syncId),
        { id, startMs: startDate.getTime(), endMs: endDate.getTime(), syncId },
      ];
      return id;
    },
    async deleteSample(sampleId) {
      await simulateCall(state, 'deleteSample');
      if (!state.samples.some((sample) => sample.id === sampleId && sample.syncId)) {
        throw new Error(`sampleId ${sampleId} does not identify a sample of this app`);
      }
      state.samples = state.samples.filter((sample) => sample.id !== sampleId);
    },
    async readBrushing(sinceDate, untilDate = Infinity) {
      await simulateCall(state, 'readBrushing');
      return state.samples
        .filter((sample) => state.isReadAllowed || sample.syncId)
        .filter((sample) => sample.endMs >= sinceDate && sample.startMs < untilDate)
        .map(({ startMs, endMs, ...ids }) => ({
          ...ids,
          isOwn: ids.syncId !== undefined,
          startDate: new Date(startMs),
          endDate: new Date(endMs),
        }));
    },

    // Test controls
    state,
  };
}
