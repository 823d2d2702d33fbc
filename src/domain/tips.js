import { FACES } from './areas';

// Tip ids by brush type, audience and face.
const TIP_IDS = {
  manual: {
    general: {
      outer: ['angle', 'gumline'],
      inner: ['upright', 'innerAngle'],
      chewing: ['backAndForth', 'backTeeth'],
    },
    child: {
      outer: ['childCircles', 'childHelp'],
      inner: ['childInside', 'upright'],
      chewing: ['childChewing', 'backTeeth'],
    },
    braces: { outer: ['bracesWire', 'bracesBrackets'], inner: [], chewing: [] },
  },
  electric: {
    general: {
      outer: ['electricGlide', 'gumline'],
      inner: ['electricInner', 'upright'],
      chewing: ['electricChewing', 'backTeeth'],
    },
    child: {
      outer: ['childElectric', 'childHelp'],
      inner: ['childInside', 'upright'],
      chewing: ['electricChewing', 'backTeeth'],
    },
    braces: { outer: ['electricBraces'], inner: [], chewing: [] },
  },
};

const SENSITIVE_GUM_TIP_IDS = { outer: ['lightPressure'], inner: ['softBristles'], chewing: [] };

/** Returns the tip of the area at `areaIndex` in brushing order. Each quadrant shows the next tip. */
export function getAreaTipId(areaIndex, plan) {
  const face = FACES[areaIndex % FACES.length];
  const { general, child, braces } = TIP_IDS[plan.brushType];
  const tipIds = [
    ...(plan.braces ? braces[face] : []),
    ...(plan.sensitiveGums ? SENSITIVE_GUM_TIP_IDS[face] : []),
    ...(plan.ageBand === 'child' ? child[face] : general[face]),
  ];
  return tipIds[Math.floor(areaIndex / FACES.length) % tipIds.length];
}

export function getLeadInTipId(plan) {
  return plan.ageBand === 'child' ? 'childToothpaste' : 'mirror';
}
