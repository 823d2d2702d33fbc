import { flushSyncs } from './clock';
import { startRuntime } from '../../src/runtime';

/** Starts the store and every sync module, with no UI. */
export async function launchRuntime(services) {
  const { runtime, stopRuntime } = await startRuntime(services);
  await flushSyncs();
  return { ...runtime, stopRuntime };
}
