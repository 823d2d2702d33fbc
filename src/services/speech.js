import * as Speech from 'expo-speech';

const VOICE_LANGUAGE_TAGS = {
  en: 'en-US',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
  zh: 'zh-CN',
  hi: 'hi-IN',
};

export function createSpeech() {
  return {
    speakText: (text, language) => Speech.speak(text, { language: VOICE_LANGUAGE_TAGS[language] }),

    /** Stops the current utterance and discards the queued ones. */
    stopSpeaking: () => Speech.stop(),
  };
}
