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

/**
 * Lists the areas that are not in `doneAreaIndexes` as `{ quadrant, face }`.
 * A quadrant with no done face is one entry whose `face` is null.
 */
export function listMissedAreas(doneAreaIndexes) {
  const missedAreas = AREAS.filter((_, areaIndex) => !doneAreaIndexes.includes(areaIndex));
  return QUADRANTS.flatMap((quadrant) => {
    const quadrantAreas = missedAreas.filter((area) => area.quadrant === quadrant);
    return quadrantAreas.length === FACES.length ? [{ quadrant, face: null }] : quadrantAreas;
  });
}
