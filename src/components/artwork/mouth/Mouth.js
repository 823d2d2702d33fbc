import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { getQuadrantTransform } from './arch';
import { MouthCanvas } from './MouthCanvas';
import { GUM_PATH } from './quadrantPaths';
import { QuadrantTeeth } from './QuadrantTeeth';
import { useTheme } from '../../../context/ThemeContext';
import { FACES, QUADRANTS } from '../../../domain/areas';
import { SparkleShape } from '../SparkleShape';

const PENDING_COLOR = '#F5E4C0';
const SKIPPED_COLOR = '#F7C65E';
// Shown as AreaHighlight fades out. Unlike DONE_COLOR, it does not make a quadrant sparkle.
const ACTIVE_COLOR = '#F8FEFF';
export const DONE_COLOR = '#FFFFFF';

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

/** All 28 teeth, with each area in `getAreaColor(areaId)`. An all-white quadrant sparkles. */
export function ColoredMouth({ scale, getAreaColor }) {
  return (
    <MouthCanvas scale={scale}>
      <Gums />
      {QUADRANTS.map((quadrant) => {
        const faceEntries = FACES.map((face) => [face, getAreaColor(`${quadrant.id}.${face}`)]);
        return (
          <G key={quadrant.id} transform={getQuadrantTransform(quadrant)}>
            <QuadrantTeeth faceColors={Object.fromEntries(faceEntries)} />
            {faceEntries.every(([, color]) => color === DONE_COLOR) && (
              <>
                <SparkleShape x={112} y={-142} />
                <SparkleShape x={131} y={-121} scale={0.55} />
              </>
            )}
          </G>
        );
      })}
    </MouthCanvas>
  );
}

function arePropsEqual({ doneAreaIds, ...props }, { doneAreaIds: nextAreaIds, ...nextProps }) {
  return shallow(props, nextProps) && shallow(doneAreaIds, nextAreaIds);
}

/** A mouth that is white in `doneAreaIds`. Other areas are ivory, or amber when it `isResult`. */
export const Mouth = memo(function Mouth({ scale, doneAreaIds, activeAreaId, isResult }) {
  function getAreaColor(areaId) {
    if (areaId === activeAreaId) return ACTIVE_COLOR;
    if (doneAreaIds.includes(areaId)) return DONE_COLOR;
    return isResult ? SKIPPED_COLOR : PENDING_COLOR;
  }
  return <ColoredMouth scale={scale} getAreaColor={getAreaColor} />;
}, arePropsEqual);
