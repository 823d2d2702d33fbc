/**
 * Starts a call of a stand-in's `methodName`: appends it to `state.calls`, waits for
 * `state.delaysMs[methodName]`, and rejects when `state.failingMethods` includes it.
 */
export async function simulateCall(state, methodName) {
  state.calls.push(methodName);
  const delayMs = state.delaysMs[methodName];
  if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (state.failingMethods.includes(methodName)) {
    throw new Error(`Injected failure for method ${methodName}`);
  }
}
