import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 740;

/**
 * Returns the window's `width` and `height` in points. A layout omits optional labels when it
 * `isNarrow`, and shrinks its artwork and controls when it `isShort`.
 */
export function useWindowSize() {
  const { width, height } = useSafeAreaFrame();
  return { width, height, isNarrow: width < NARROW_WIDTH, isShort: height < SHORT_HEIGHT };
}
