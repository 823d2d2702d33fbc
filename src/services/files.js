import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { ensureCacheDirectory } from './cacheDirectory';

// Mail and messaging apps can save a JSON attachment with a .txt extension.
const PICKABLE_MIME_TYPES = ['application/json', 'text/plain'];

/** Exchanges text files with other apps. Its own copies of them are in one cache directory. */
export function createFiles() {
  return {
    /**
     * Shows the share sheet for a UTF-8 file, and resolves when it closes. expo-sharing does not
     * report whether the file was shared or the sheet was cancelled.
     */
    async shareFile({ name, text }) {
      const file = new File(ensureCacheDirectory(), name);
      file.write(text);
      await shareAsync(file.uri);
    },

    /** Shows the file picker. Resolves to `{ name, sizeBytes, readText }`, or null if cancelled. */
    async pickFile() {
      const { canceled, result: file } = await File.pickFileAsync({
        mimeTypes: PICKABLE_MIME_TYPES,
      });
      if (canceled) return null;

      // The picker returns a temporary copy, so moving it leaves the original in place.
      await file.move(ensureCacheDirectory(), { overwrite: true });
      return { name: file.name, sizeBytes: file.size, readText: () => file.text() };
    },

    /** Deletes the app's copies of all shared and picked files. */
    async deleteCopies() {
      ensureCacheDirectory().delete();
    },
  };
}
