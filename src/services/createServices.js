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

/**
 * @typedef {object} Services One implementation of each native capability. Each factory documents
 *   its methods.
 * @property {ReturnType<typeof createAppIcon>} appIcon
 * @property {ReturnType<typeof createBilling>} billing
 * @property {ReturnType<typeof createCrashReporter>} crashReporter
 * @property {() => string} createId
 * @property {ReturnType<typeof createDevice>} device
 * @property {ReturnType<typeof createDialogs>} dialogs
 * @property {ReturnType<typeof createFiles>} files
 * @property {ReturnType<typeof createHaptics>} haptics
 * @property {ReturnType<typeof createHealthStore>} healthStore
 * @property {ReturnType<typeof createImageSharing>} imageSharing
 * @property {ReturnType<typeof createNotifier>} notifier
 * @property {ReturnType<typeof createSpeech>} speech
 * @property {typeof AsyncStorage} storage
 * @property {ReturnType<typeof createTimerAudio>} timerAudio
 * @property {ReturnType<typeof createWidgets>} widgets
 * @property {typeof DatePicker} DatePicker
 * @property {typeof Switch} Switch
 */

/** Creates the iOS implementation of every service. @returns {Services} */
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
