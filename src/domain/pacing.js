import { AREA_COUNT, AREAS } from './areas';
import { apportionTotal } from './numbers';

export const FACE_WEIGHTS = { less: 2, normal: 3, more: 4 };

function getEvenDurations(targetSec) {
  const areaSec = Math.floor(targetSec / AREA_COUNT);
  const lastAreaSec = areaSec + (targetSec % AREA_COUNT);
  return AREAS.map((_, areaIndex) => (areaIndex === AREA_COUNT - 1 ? lastAreaSec : areaSec));
}

/** Returns the whole seconds of each of the 12 areas. Their sum is `targetSec`. */
export function getAreaDurations({ targetSec, pacing, areaWeights }) {
  return pacing === 'custom' ? apportionTotal(targetSec, areaWeights) : getEvenDurations(targetSec);
}

export function getFaceWeight(areaWeights, face) {
  return areaWeights[AREAS.findIndex((area) => area.face === face)];
}

/** Returns `areaWeights` with `weight` in all four areas of `face`. */
export function setFaceWeight(areaWeights, face, weight) {
  return AREAS.map((area, areaIndex) => (area.face === face ? weight : areaWeights[areaIndex]));
}
