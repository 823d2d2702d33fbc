import { File } from 'expo-file-system';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { ensureCacheDirectory } from './cacheDirectory';

export function createImageSharing() {
  return {
    /** Saves a view as a PNG file named `fileName`, and resolves to its URI. */
    async captureView(viewRef, fileName) {
      const capturePath = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
      const imageFile = new File(ensureCacheDirectory(), fileName);
      await new File(`file://${capturePath}`).move(imageFile, { overwrite: true });
      return imageFile.uri;
    },

    /**
     * Opens the share sheet, and rejects if sharing fails. The promise may never settle after a
     * cancellation. expo-sharing is not used here, because it cannot pass text along with a file.
     */
    shareImage: ({ imageUri, message }) => Share.share({ message, url: imageUri }),
  };
}
