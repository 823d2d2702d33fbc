import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createImageSharing } from '../../../src/services/imageSharing';

const mockMoveFile = jest.fn();

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/captures/1.png') }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    create() {}
    move = (destination, options) => mockMoveFile(this.uri, destination.uri, options);
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const viewRef = { current: {} };

test('captureView requests a temporary PNG file', async () => {
  await createImageSharing().captureView(viewRef, 'Badge.png');

  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'tmpfile' });
});

test('captureView moves the capture to fileName in the cache directory', async () => {
  const imageUri = await createImageSharing().captureView(viewRef, 'Badge.png');

  expect(imageUri).toBe('file:///cache/files/Badge.png');
  expect(mockMoveFile).toHaveBeenCalledWith('file:///captures/1.png', imageUri, {
    overwrite: true,
  });
});

test('shareImage passes imageUri as url, together with message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await createImageSharing().shareImage({ imageUri: 'file:///Badge.png', message: 'I earned it' });

  expect(Share.share).toHaveBeenCalledWith({ message: 'I earned it', url: 'file:///Badge.png' });
});
