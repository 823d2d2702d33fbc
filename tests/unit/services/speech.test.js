import { speak } from 'expo-speech';

import { LANGUAGES } from '../../../src/domain/preferences';
import { createSpeech } from '../../../src/services/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test.each(LANGUAGES)('speakText converts language %s to a voice tag with a region', (language) => {
  createSpeech().speakText('text', language);

  expect(speak).toHaveBeenCalledWith('text', {
    language: expect.stringMatching(`^${language}-[A-Z]{2}$`),
  });
});
