import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createImageSharing } from '../../../src/services/imageSharing';

const mockMoveFile = jest.fn();
const mockDeleteFile = jest.fn();

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/captures/1.png') }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    move = (destination, options) => mockMoveFile(this.uri, destination.uri, options);
    delete = () => mockDeleteFile(this.uri);
  },
}));

const viewRef = { current: {} };

function shareBadge() {
  return createImageSharing().shareView(viewRef, { fileName: 'Badge.png', message: 'I earned it' });
}

beforeEach(() => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
});

test('the view is captured as a PNG file', async () => {
  await shareBadge();

  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'tmpfile' });
});

test('the capture gets the given file name', async () => {
  await shareBadge();

  expect(mockMoveFile).toHaveBeenCalledWith('file:///captures/1.png', 'file:///cache/Badge.png', {
    overwrite: true,
  });
});

test('the share sheet receives the image and the text', async () => {
  await shareBadge();

  expect(Share.share).toHaveBeenCalledWith({
    message: 'I earned it',
    url: 'file:///cache/Badge.png',
  });
});

test('a failed share rejects and leaves no image behind', async () => {
  Share.share.mockRejectedValue(new Error('Share failed'));

  await expect(shareBadge()).rejects.toThrow('Share failed');

  expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/Badge.png');
});
