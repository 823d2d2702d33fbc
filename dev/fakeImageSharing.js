import { createStore } from 'zustand';

/**
 * ShareOverlay shows the share held in `store`. `captureView(viewRef)` resolves to an image URI.
 * Set `state.shouldFail` to make sharing reject.
 */
export function createFakeImageSharing(captureView = async () => 'file:///capture.png') {
  const store = createStore(() => ({ share: null }));
  const state = { shouldFail: false };
  return {
    async shareView(viewRef, { fileName, message }) {
      if (state.shouldFail) throw new Error('Injected share failure');
      const imageUri = await captureView(viewRef);
      await new Promise((closeSheet) =>
        store.setState({ share: { imageUri, fileName, message, closeSheet } }),
      );
      store.setState({ share: null });
    },

    // Test controls
    state,
    store,
  };
}
