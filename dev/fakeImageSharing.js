import { createStore } from 'zustand';

/**
 * ShareOverlay shows the share held in `store`. `renderImage(viewRef)` resolves to an image URI.
 * Set `state.shouldFail` to make sharing reject.
 */
export function createFakeImageSharing(renderImage = async () => 'file:///capture.png') {
  const store = createStore(() => ({ share: null }));
  const state = { shouldFail: false, fileName: null };
  return {
    captureView(viewRef, fileName) {
      state.fileName = fileName;
      return renderImage(viewRef);
    },

    // Like a cancelled share on iOS, it never settles.
    async shareImage({ imageUri, message }) {
      if (state.shouldFail) throw new Error('Injected share failure');
      const closeSheet = () => store.setState({ share: null });
      store.setState({ share: { imageUri, message, fileName: state.fileName, closeSheet } });
      await new Promise(() => {});
    },

    // Test controls
    state,
    store,
  };
}
