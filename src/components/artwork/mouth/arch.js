// Geometry of the upper right quadrant. The origin is the centre of the mouth, and the other
// quadrants are its mirror images.

export const MOUTH_WIDTH = 320;
export const MOUTH_HEIGHT = 380;
export const MOUTH_VIEW_BOX = `${-MOUTH_WIDTH / 2} ${-MOUTH_HEIGHT / 2} ${MOUTH_WIDTH} ${MOUTH_HEIGHT}`;

/** The size of the centred rectangle that the brush never enters. */
export const CENTER_WIDTH = 112;
export const CENTER_HEIGHT = 124;

/** The width that the brush can reach. It stays within MOUTH_HEIGHT. */
export const BRUSH_REACH_WIDTH = 344;

// Control points of the cubic Bézier that runs from the front teeth to the last molar.
const CONTROL_XS = [0, 62, 108, 112];
const CONTROL_YS = [-152, -152, -104, -24];

const INCISOR_HALF_DEPTH = 11;
const MOLAR_HALF_DEPTH = 19;

function evaluateBezier([p0, p1, p2, p3], t) {
  'worklet';
  const u = 1 - t;
  return {
    value: u * u * u * p0 + 3 * u * u * t * p1 + 3 * u * t * t * p2 + t * t * t * p3,
    slope: u * u * (p1 - p0) + 2 * u * t * (p2 - p1) + t * t * (p3 - p2),
  };
}

/**
 * Returns a point beside the arch and the arch's direction there, in radians.
 * `t` is 0 at the front and 1 at the back. The point lies outward by `depthRatio` half tooth
 * depths plus `margin` units, and inward for negative values.
 */
export function getArchPoint(t, depthRatio, margin) {
  'worklet';
  const x = evaluateBezier(CONTROL_XS, t);
  const y = evaluateBezier(CONTROL_YS, t);
  const angle = Math.atan2(y.slope, x.slope);
  const molarWeight = Math.min(Math.max((t - 0.2) / 0.55, 0), 1);
  const halfDepth = INCISOR_HALF_DEPTH + (MOLAR_HALF_DEPTH - INCISOR_HALF_DEPTH) * molarWeight;
  const offset = halfDepth * depthRatio + margin;
  return { x: x.value + Math.sin(angle) * offset, y: y.value - Math.cos(angle) * offset, angle };
}

/** Returns the scale factors that map the upper right quadrant onto `quadrant`, as in a mirror. */
export function getQuadrantScale(quadrant) {
  'worklet';
  return { scaleX: quadrant.side === 'left' ? -1 : 1, scaleY: quadrant.jaw === 'lower' ? -1 : 1 };
}

export function getQuadrantTransform(quadrant) {
  const { scaleX, scaleY } = getQuadrantScale(quadrant);
  return `scale(${scaleX} ${scaleY})`;
}
