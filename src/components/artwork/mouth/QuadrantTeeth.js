import { useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { FACE_PATHS, GROOVES_PATH, TEETH_PATH } from './quadrantPaths';

const LINE_PROPS = { fill: 'none', stroke: '#5A3020', strokeLinecap: 'round' };

/** The seven teeth of a quadrant. `faceColors` maps each face to paint to its colour. */
export function QuadrantTeeth({ faceColors }) {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={TEETH_PATH} clipRule="nonzero" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} clipRule="nonzero">
        {Object.entries(faceColors).map(([face, color]) => (
          <Path key={face} d={FACE_PATHS[face]} fill={color} />
        ))}
      </G>
      <Path d={TEETH_PATH} strokeOpacity={0.2} {...LINE_PROPS} />
      <Path d={GROOVES_PATH} strokeOpacity={0.13} strokeWidth={2} {...LINE_PROPS} />
    </>
  );
}
