/** An in-memory AsyncStorage. Assign `faults.shouldFailRead` or `shouldFailWrite` to inject errors. */
export function createFakeStorage(entries = []) {
  const items = new Map(entries);
  const faults = { shouldFailRead: () => false, shouldFailWrite: () => false };

  function assertWritable(key) {
    if (faults.shouldFailWrite(key)) throw new Error(`Injected write failure for key ${key}`);
  }

  return {
    async getItem(key) {
      if (faults.shouldFailRead(key)) throw new Error(`Injected read failure for key ${key}`);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      assertWritable(key);
      items.set(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],

    // Test controls
    items,
    faults,
  };
}
