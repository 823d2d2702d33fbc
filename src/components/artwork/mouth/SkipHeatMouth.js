import { ColoredMouth, DONE_COLOR } from './Mouth';

const HEAT_COLORS = ['#FDE9C0', '#F9C063', '#F0742F'];

/** A mouth shaded by the `skipCount` of `areas`, which is in descending order. */
export function SkipHeatMouth({ scale, areas }) {
  function getAreaColor(areaId) {
    const area = areas.find(({ id }) => id === areaId);
    if (!area) return DONE_COLOR;
    return HEAT_COLORS[Math.ceil((area.skipCount / areas[0].skipCount) * HEAT_COLORS.length) - 1];
  }
  return <ColoredMouth scale={scale} getAreaColor={getAreaColor} />;
}
