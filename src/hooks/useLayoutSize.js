import { useCallback, useState } from 'react';

/** Returns `[size, handleLayout]`. The size is 0 by 0 until the view's first layout. */
export function useLayoutSize() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A hidden screen reports a zero width. Keeping the last size avoids a redraw on return.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }, []);
  return [{ width, height }, handleLayout];
}
