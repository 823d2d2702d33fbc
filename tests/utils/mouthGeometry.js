// Points are `{ x, y }` in mouth coordinates: the origin is the centre, and y increases downward.
import { StyleSheet } from 'react-native';

import { TOOTH_SHAPES } from '../../src/components/artwork/mouth/quadrantPaths';
import { sumValues } from '../../src/domain/numbers';

const CHEWING_HALF_WIDTH = 5;

/** Builds constant shared values in the shape that useTimerMotion returns. */
export function buildMotion({ positionMs = 0, areaProgress = 0 } = {}) {
  return { positionMs: { get: () => positionMs }, areaProgress: { get: () => areaProgress } };
}

/** Returns the coordinate pairs of an SVG `path` that has only absolute M, L and C commands. */
export function parsePathPoints(path) {
  return [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

export function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the entries of the `transform` style of `element`, merged into one object. */
export function getTransform(element) {
  return Object.assign({}, ...StyleSheet.flatten(element.props.style).transform);
}

/** Returns the distance from the line through the two nearest teeth. It is negative on the inside. */
function getOutwardOffset({ x, y }) {
  // TOOTH_SHAPES describes the upper right quadrant.
  const point = { x: Math.abs(x), y: -Math.abs(y) };
  const [front, back] = TOOTH_SHAPES.toSorted(
    (first, second) => getDistance(point, first) - getDistance(point, second),
  )
    .slice(0, 2)
    .toSorted((first, second) => first.x - second.x);
  const crossProduct =
    (point.x - front.x) * (back.y - front.y) - (point.y - front.y) * (back.x - front.x);
  return crossProduct / getDistance(front, back);
}

function getFace(points) {
  const meanOffset = sumValues(points.map(getOutwardOffset)) / points.length;
  if (Math.abs(meanOffset) < CHEWING_HALF_WIDTH) return 'chewing';
  return meanOffset > 0 ? 'outer' : 'inner';
}

/**
 * Returns the id of the area that the shape `points` is centred on, using only its position.
 * The diagram is a mirror, so the user's left side is at negative x.
 */
export function findAreaId(points) {
  const jaw = sumValues(points.map(({ y }) => y)) < 0 ? 'upper' : 'lower';
  const side = sumValues(points.map(({ x }) => x)) < 0 ? 'Left' : 'Right';
  return `${jaw}${side}.${getFace(points)}`;
}
