import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { captureRef } from 'react-native-view-shot';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFiles } from './browserFiles';
import { BrowserSwitch } from './BrowserSwitch';
import { createFakeServices } from './createFakeServices';
import { createFakeImageSharing } from './fakeImageSharing';
import { createScenario, STAND_IN_STATE_KEY } from './scenarios';
import { SOUND_FILES } from '../src/services/soundFiles';
import { createSpeech } from '../src/services/speech';

function getBrowserSettings() {
  const weekInfo = new Intl.Locale(navigator.language).getWeekInfo?.();
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    // A browser numbers the weekdays from 1 (Monday) to 7, or reports none.
    firstWeekday: (weekInfo?.firstDay ?? 1) % 7,
    uses24HourClock: !hour12,
    languageCodes: getLocales().map((locale) => locale.languageCode),
  };
}

function addAudibleCues(timerAudio) {
  return {
    ...timerAudio,
    playCue(soundId, cueName) {
      timerAudio.playCue(soundId, cueName);
      const audio = new Audio(Asset.fromModule(SOUND_FILES[soundId][cueName]).uri);
      audio.autoplay = true;
    },
  };
}

function renderImage(viewRef) {
  // In a browser, view-shot clones the whole document, which takes seconds with all of its SVGs.
  for (const svg of document.querySelectorAll('svg')) {
    svg.toggleAttribute('data-html2canvas-ignore', !viewRef.current.contains(svg));
  }
  return captureRef(viewRef, { result: 'data-uri' });
}

function createInMemoryServices(scenario) {
  const fakeDevice = { ...getBrowserSettings(), ...scenario.fakeDevice };
  const services = createFakeServices({ ...scenario, fakeDevice });
  return {
    ...services,
    createId: randomUUID,
    files: createBrowserFiles(),
    imageSharing: createFakeImageSharing(renderImage),
    speech: createSpeech(),
    timerAudio: addAudibleCues(services.timerAudio),
    DatePicker: BrowserDatePicker,
    Switch: BrowserSwitch,
  };
}

// Permissions, purchases and Health samples outlive an app restart, so they outlive a reload.
function createPersistentServices() {
  const services = createInMemoryServices(
    JSON.parse(localStorage.getItem(STAND_IN_STATE_KEY)) ?? {},
  );
  window.addEventListener('pagehide', () => {
    const standInState = {
      fakeBilling: services.billing.state,
      fakeHealth: services.healthStore.state,
      fakeNotifier: services.notifier.state,
    };
    localStorage.setItem(STAND_IN_STATE_KEY, JSON.stringify(standInState));
  });
  return { ...services, storage: AsyncStorage };
}

/** `?scenario=NAME` opens a prepared state in memory. Without it, data persists in localStorage. */
export function createBrowserServices() {
  const scenarioName = new URLSearchParams(window.location.search).get('scenario');
  return scenarioName
    ? createInMemoryServices(createScenario(scenarioName, new Date()))
    : createPersistentServices();
}
