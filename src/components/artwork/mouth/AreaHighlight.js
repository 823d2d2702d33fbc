import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { getQuadrantTransform } from './arch';
import { MouthCanvas } from './MouthCanvas';
import { RAIL_PATHS } from './quadrantPaths';
import { QuadrantTeeth } from './QuadrantTeeth';
import { AREAS } from '../../../domain/areas';
import { durationsMs } from '../../../styles/layout';

const CROSS_FADE = { transitionProperty: 'opacity', transitionDuration: durationsMs.transition };
const RAIL_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function AreaLayer({ area: { quadrant, face }, scale, isActive }) {
  const railPath = RAIL_PATHS[face];
  return (
    <Animated.View style={[StyleSheet.absoluteFill, CROSS_FADE, { opacity: isActive ? 1 : 0 }]}>
      <MouthCanvas scale={scale}>
        <G transform={getQuadrantTransform(quadrant)}>
          <QuadrantTeeth faceColors={{ [face]: railPath ? '#4FD4EA' : '#22C1DE' }} />
          {railPath && <Path d={railPath} stroke="#FFFFFF" strokeWidth={13} {...RAIL_PROPS} />}
          {railPath && <Path d={railPath} stroke="#12AECB" strokeWidth={8} {...RAIL_PROPS} />}
        </G>
      </MouthCanvas>
    </Animated.View>
  );
}

/** Marks the active area over a Mouth. Its neighbours stay mounted, so that a change cross-fades. */
export const AreaHighlight = memo(function AreaHighlight({ scale, activeAreaIndex }) {
  return AREAS.map(
    (area, areaIndex) =>
      Math.abs(areaIndex - activeAreaIndex) <= 1 && (
        <AreaLayer
          key={areaIndex}
          area={area}
          scale={scale}
          isActive={areaIndex === activeAreaIndex}
        />
      ),
  );
});
