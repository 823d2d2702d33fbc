import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export function createImageSharing() {
  return {
    /**
     * Opens the share sheet with `message` and a PNG of the view, named `fileName`.
     * Resolves when the sheet closes, also after a cancellation.
     */
    async shareView(viewRef, { fileName, message }) {
      const capturePath = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
      const imageFile = new File(Paths.cache, fileName);
      await new File(`file://${capturePath}`).move(imageFile, { overwrite: true });
      try {
        // expo-sharing cannot pass text along with a file.
        await Share.share({ message, url: imageFile.uri });
      } finally {
        imageFile.delete();
      }
    },
  };
}
