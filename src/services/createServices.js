import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Switch } from 'react-native';

import { createAppIcon } from './appIcon';
import { createBilling } from './billing';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { createDevice } from './device';
import { createDialogs } from './dialogs';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createHealthStore } from './healthStore';
import { createImageSharing } from './imageSharing';
import { createNotifier } from './notifier';
import { createSpeech } from './speech';
import { createTimerAudio } from './timerAudio';
import { createWidgets } from './widgets';

/** Creates the iOS implementation of every service that App takes. */
export function createServices() {
  return {
    // First, so that it reports errors thrown while the other services are created.
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    appIcon: createAppIcon(),
    billing: createBilling(),
    createId: randomUUID,
    device: createDevice(),
    dialogs: createDialogs(),
    files: createFiles(),
    haptics: createHaptics(),
    healthStore: createHealthStore(),
    imageSharing: createImageSharing(),
    notifier: createNotifier(),
    speech: createSpeech(),
    storage: AsyncStorage,
    timerAudio: createTimerAudio(),
    widgets: createWidgets(),
    DatePicker,
    Switch,
  };
}
