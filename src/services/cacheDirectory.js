import { Directory, Paths } from 'expo-file-system';

/** Returns the cache directory for the app's copies of shared and picked files, creating it. */
export function ensureCacheDirectory() {
  const directory = new Directory(Paths.cache, 'files');
  directory.create({ idempotent: true });
  return directory;
}
