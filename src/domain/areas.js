export const FACES = ['outer', 'inner', 'chewing'];

export const QUADRANTS = [
  { id: 'upperRight', jaw: 'upper', side: 'right' },
  { id: 'upperLeft', jaw: 'upper', side: 'left' },
  { id: 'lowerLeft', jaw: 'lower', side: 'left' },
  { id: 'lowerRight', jaw: 'lower', side: 'right' },
];

/** The areas in the default brushing order. Sessions store their ids. */
export const AREAS = QUADRANTS.flatMap((quadrant) =>
  FACES.map((face) => ({ id: `${quadrant.id}.${face}`, quadrant, face })),
);

export const AREA_IDS = AREAS.map(({ id }) => id);

export const AREA_COUNT = AREAS.length;

/** Returns the ids of all areas except `areaIds`. */
export function listOtherAreaIds(areaIds) {
  return AREA_IDS.filter((areaId) => !areaIds.includes(areaId));
}

/** Lists `areaIds` as `{ quadrant, face }`. All faces of a quadrant are one entry with a null `face`. */
export function groupAreasByQuadrant(areaIds) {
  return QUADRANTS.flatMap((quadrant) => {
    const areas = AREAS.filter((area) => area.quadrant === quadrant && areaIds.includes(area.id));
    return areas.length === FACES.length ? [{ quadrant, face: null }] : areas;
  });
}

/** Returns AREAS rotated so that the quadrant `startQuadrantId` comes first. */
export function listAreasFrom(startQuadrantId) {
  const startIndex = AREAS.findIndex((area) => area.quadrant.id === startQuadrantId);
  return [...AREAS.slice(startIndex), ...AREAS.slice(0, startIndex)];
}
