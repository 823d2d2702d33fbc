import { BRUSH_LENGTH, HANDLE_Y } from '../../../../../src/components/artwork/BrushShape';
import {
  BRUSH_REACH_WIDTH,
  CENTER_HEIGHT,
  CENTER_WIDTH,
  MOUTH_HEIGHT,
} from '../../../../../src/components/artwork/mouth/arch';
import { getBrushPose } from '../../../../../src/components/artwork/mouth/brushMotion';
import { TOOTH_SHAPES } from '../../../../../src/components/artwork/mouth/quadrantPaths';
import { AREAS, FACES } from '../../../../../src/domain/areas';
import { sumValues } from '../../../../../src/domain/numbers';
import { BRUSH_TYPES } from '../../../../../src/domain/plan';
import { parsePathPoints } from '../../../../utils/mouthGeometry';

// The parts of BrushShape, as capsules on its axis: circles of `radius` from `startX` to `endX`.
const NECK = { startX: -44, endX: -16, radius: 4 };
const BRUSH_PARTS = {
  manual: {
    handle: { startX: 6 - BRUSH_LENGTH, endX: -42, radius: 6 },
    sideHead: { startX: -16.5, endX: 17.5, radius: 4.5 },
    topHead: { startX: -9, endX: 9, radius: 10 },
  },
  electric: {
    handle: { startX: 7 - BRUSH_LENGTH, endX: -43, radius: 7.5 },
    sideHead: { startX: -8.5, endX: 8.5, radius: 5 },
    topHead: { startX: 0, endX: 0, radius: 13.5 },
  },
};

/** Returns `stepCount + 1` evenly spaced values from `start` to `end`. */
function sampleRange(start, end, stepCount) {
  return Array.from(
    { length: stepCount + 1 },
    (_, index) => start + ((end - start) * index) / stepCount,
  );
}

function sampleCubicCurve(controlPoints) {
  return sampleRange(0, 1, 4).map((t) => {
    const weights = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t ** 2 * (1 - t), t ** 3];
    return {
      x: sumValues(controlPoints.map(({ x }, index) => x * weights[index])),
      y: sumValues(controlPoints.map(({ y }, index) => y * weights[index])),
    };
  });
}

// The outline of a tooth is four cubic curves that share their end points.
const TOOTH_OUTLINE_POINTS = TOOTH_SHAPES.flatMap(({ path }) =>
  [0, 3, 6, 9].flatMap((index) => sampleCubicCurve(parsePathPoints(path).slice(index, index + 4))),
);

/** Returns the poses on `face` in all quadrants, over all of areaProgress and of the stroke. */
function listPoses(face, brushType) {
  return AREAS.filter((area) => area.face === face).flatMap((area) =>
    sampleRange(0, 1, 56).flatMap((areaProgress) =>
      sampleRange(0, 1.75 * Math.PI, 7).map((strokePhase) => ({
        areaProgress,
        ...getBrushPose(area, { brushType, areaProgress, strokePhase }),
      })),
    ),
  );
}

/** Returns the circles of `part` in mouth coordinates, reflected into the upper right quadrant. */
function listCircles({ startX, endX, radius }, axisY, { areaProgress, x, y, angle, flip }) {
  return sampleRange(startX, endX, 6).map((axisX) => ({
    areaProgress,
    radius,
    x: Math.abs(x + axisX * Math.cos(angle) - axisY * flip * Math.sin(angle)),
    y: -Math.abs(y + axisX * Math.sin(angle) + axisY * flip * Math.cos(angle)),
  }));
}

function exceedsBounds({ x, y, radius }) {
  return x + radius > BRUSH_REACH_WIDTH / 2 || y - radius < -MOUTH_HEIGHT / 2;
}

function containsPoint({ x, y, radius }, point) {
  return (point.x - x) ** 2 + (point.y - y) ** 2 < radius ** 2;
}

function overlapsCenter(circle) {
  const nearestPoint = {
    x: Math.min(circle.x, CENTER_WIDTH / 2),
    y: Math.max(circle.y, -CENTER_HEIGHT / 2),
  };
  return containsPoint(circle, nearestPoint);
}

function overlapsTooth(circle) {
  return TOOTH_OUTLINE_POINTS.some((point) => containsPoint(circle, point));
}

describe.each(BRUSH_TYPES)('the %s brush', (brushType) => {
  describe.each(FACES)('on the %s faces', (face) => {
    const { handle, sideHead, topHead } = BRUSH_PARTS[brushType];
    const [head, axisY] = face === 'chewing' ? [topHead, 0] : [sideHead, HANDLE_Y];
    const poses = listPoses(face, brushType);

    function listSweptCircles(parts) {
      return parts.flatMap((part) => poses.flatMap((pose) => listCircles(part, axisY, pose)));
    }

    test('stays within BRUSH_REACH_WIDTH and MOUTH_HEIGHT', () => {
      expect(listSweptCircles([head, NECK, handle]).find(exceedsBounds)).toBeUndefined();
    });

    test('stays outside the centre rectangle', () => {
      expect(listSweptCircles([head, NECK, handle]).find(overlapsCenter)).toBeUndefined();
    });

    test('overlaps no tooth with its handle', () => {
      expect(listSweptCircles([handle]).find(overlapsTooth)).toBeUndefined();
    });
  });
});
