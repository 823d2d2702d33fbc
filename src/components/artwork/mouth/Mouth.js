import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { useTheme } from '../../../context/ThemeContext';
import { AREAS, FACES, QUADRANTS } from '../../../domain/areas';
import { SparkleShape } from '../SparkleShape';
import { getQuadrantTransform } from './arch';
import { MouthCanvas } from './MouthCanvas';
import { GUM_PATH } from './quadrantPaths';
import { QuadrantTeeth } from './QuadrantTeeth';

const PENDING_COLOR = '#F5E4C0';
const DONE_COLOR = '#FFFFFF';

function GumLayer({ color, strokeWidth }) {
  return QUADRANTS.map((quadrant) => (
    <Path
      key={quadrant.id}
      d={GUM_PATH}
      transform={getQuadrantTransform(quadrant)}
      fill={color}
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  ));
}

/** The gums of both jaws, for use inside a MouthCanvas. */
export function Gums() {
  const { colors } = useTheme();
  return (
    <>
      <GumLayer color={colors.gumEdge} strokeWidth={42} />
      <GumLayer color={colors.gum} strokeWidth={28} />
    </>
  );
}

function Quadrant({ quadrant, doneAreas }) {
  const doneFaces = doneAreas.filter((area) => area.quadrant === quadrant).map(({ face }) => face);
  const faceColors = Object.fromEntries(
    FACES.map((face) => [face, doneFaces.includes(face) ? DONE_COLOR : PENDING_COLOR]),
  );
  return (
    <G transform={getQuadrantTransform(quadrant)}>
      <QuadrantTeeth faceColors={faceColors} />
      {doneFaces.length === FACES.length && (
        <>
          <SparkleShape x={112} y={-142} />
          <SparkleShape x={131} y={-121} scale={0.55} />
        </>
      )}
    </G>
  );
}

function arePropsEqual(previous, next) {
  return previous.scale === next.scale && shallow(previous.doneAreaIndexes, next.doneAreaIndexes);
}

/** All 28 teeth: white in `doneAreaIndexes` and ivory elsewhere. */
export const Mouth = memo(function Mouth({ scale, doneAreaIndexes }) {
  const doneAreas = doneAreaIndexes.map((areaIndex) => AREAS[areaIndex]);
  return (
    <MouthCanvas scale={scale}>
      <Gums />
      {QUADRANTS.map((quadrant) => (
        <Quadrant key={quadrant.id} quadrant={quadrant} doneAreas={doneAreas} />
      ))}
    </MouthCanvas>
  );
}, arePropsEqual);
