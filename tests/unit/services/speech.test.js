import { speak } from 'expo-speech';

import { createSpeech } from '../../../src/services/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test('text is spoken by a voice of the given language', () => {
  createSpeech().speakText('右上，外侧', 'zh');

  expect(speak).toHaveBeenCalledWith('右上，外侧', { language: 'zh-CN' });
});
