import { createFakeAppIcon } from './fakeAppIcon';
import { createFakeBilling } from './fakeBilling';
import { createFakeCrashReporter } from './fakeCrashReporter';
import { createFakeDevice } from './fakeDevice';
import { createFakeDialogs } from './fakeDialogs';
import { createFakeHaptics, createFakeSpeech, createFakeTimerAudio } from './fakeFeedback';
import { createFakeFiles } from './fakeFiles';
import { createFakeHealth } from './fakeHealth';
import { createFakeImageSharing } from './fakeImageSharing';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeStorage } from './fakeStorage';
import { createFakeWidgets } from './fakeWidgets';
import { getStorageEntries } from './scenarios';

/** Creates in-memory stand-ins in the state that `scenario` describes; see scenarios.js. */
export function createFakeServices(scenario = {}) {
  let idCount = 0;
  return {
    appIcon: createFakeAppIcon(),
    billing: createFakeBilling(scenario.fakeBilling),
    crashReporter: createFakeCrashReporter(),
    createId: () => `generated-${(idCount += 1)}`,
    device: createFakeDevice(scenario.fakeDevice),
    dialogs: createFakeDialogs(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    healthStore: createFakeHealth(scenario.fakeHealth),
    imageSharing: createFakeImageSharing(),
    notifier: createFakeNotifier(scenario.fakeNotifier),
    speech: createFakeSpeech(),
    storage: createFakeStorage(getStorageEntries(scenario)),
    timerAudio: createFakeTimerAudio(),
    widgets: createFakeWidgets(),
  };
}
