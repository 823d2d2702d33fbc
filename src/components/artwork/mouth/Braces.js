import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';

import { getQuadrantTransform } from './arch';
import { MouthCanvas } from './MouthCanvas';
import { BRACKETS, WIRE_PATH } from './quadrantPaths';
import { QUADRANTS } from '../../../domain/areas';

/** Brackets and a wire on both jaws, drawn over a Mouth of the same `scale`. */
export const Braces = memo(function Braces({ scale }) {
  return (
    <View testID="braces" style={StyleSheet.absoluteFill}>
      <MouthCanvas scale={scale}>
        {QUADRANTS.map((quadrant) => (
          <G key={quadrant.id} transform={getQuadrantTransform(quadrant)} stroke="#6B7C86">
            <Path d={WIRE_PATH} fill="none" strokeWidth={1.8} strokeLinejoin="round" />
            {BRACKETS.map(({ x, y, degrees }) => (
              <Rect
                key={x}
                transform={`translate(${x} ${y}) rotate(${degrees})`}
                x={-4.5}
                y={-3.5}
                width={9}
                height={7}
                rx={2}
                fill="#D3DBE3"
              />
            ))}
          </G>
        ))}
      </MouthCanvas>
    </View>
  );
});
