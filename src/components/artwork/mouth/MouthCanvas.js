import Svg from 'react-native-svg';

import { MOUTH_HEIGHT, MOUTH_VIEW_BOX, MOUTH_WIDTH } from './arch';

/** An Svg in mouth coordinates, drawn at `scale` points per unit. */
export function MouthCanvas({ scale, children }) {
  return (
    <Svg
      aria-hidden
      width={MOUTH_WIDTH * scale}
      height={MOUTH_HEIGHT * scale}
      viewBox={MOUTH_VIEW_BOX}
    >
      {children}
    </Svg>
  );
}
