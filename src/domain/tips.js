import { AREAS, QUADRANTS } from './areas';

const GENERAL_TIPS = {
  outer: ['angle', 'gumline'],
  inner: ['upright', 'innerAngle'],
  chewing: ['backAndForth', 'backTeeth'],
};
const CHILD_TIPS = {
  outer: ['childCircles', 'childHelp'],
  inner: ['childInside', 'upright'],
  chewing: ['childChewing', 'backTeeth'],
};
const BRACES_TIPS = { outer: ['bracesWire', 'bracesBrackets'], inner: [], chewing: [] };
const SENSITIVE_GUM_TIPS = { outer: ['lightPressure'], inner: ['softBristles'], chewing: [] };

/** Returns the tip of an area. Each quadrant shows the next tip for that face, the plan's first. */
export function getAreaTipId(areaIndex, plan) {
  const { quadrant, face } = AREAS[areaIndex];
  const tipIds = [
    ...(plan.braces ? BRACES_TIPS[face] : []),
    ...(plan.sensitiveGums ? SENSITIVE_GUM_TIPS[face] : []),
    ...(plan.ageBand === 'child' ? CHILD_TIPS[face] : GENERAL_TIPS[face]),
  ];
  return tipIds[QUADRANTS.indexOf(quadrant) % tipIds.length];
}

export function getLeadInTipId(plan) {
  return plan.ageBand === 'child' ? 'childToothpaste' : 'mirror';
}
