import { HANDLE_Y } from '../../../../../src/components/artwork/BrushShape';
import {
  getBrushPose,
  getStrokePhase,
} from '../../../../../src/components/artwork/mouth/brushMotion';
import { TOOTH_SHAPES } from '../../../../../src/components/artwork/mouth/quadrantPaths';
import { AREAS } from '../../../../../src/domain/areas';
import { BRUSH_TYPES } from '../../../../../src/domain/plan';
import { findAreaId, getDistance } from '../../../../utils/mouthGeometry';

const MOUTH_CENTER = { x: 0, y: 0 };
const CHEWING_AREA = AREAS.find(({ id }) => id === 'upperRight.chewing');

/** Returns the pose after `toothPosition` sevenths of the area's time: one per tooth. */
function getChewingPose(brushType, toothPosition, strokePhase = 0) {
  return getBrushPose(CHEWING_AREA, { brushType, areaProgress: toothPosition / 7, strokePhase });
}

function getStrokeLength(brushType) {
  return getDistance(
    getChewingPose(brushType, 2.5, Math.PI / 2),
    getChewingPose(brushType, 2.5, -Math.PI / 2),
  );
}

test.each(AREAS)(
  'the bristles of both brush types stay on $id from areaProgress 0 to 1',
  (area) => {
    const poses = BRUSH_TYPES.flatMap((brushType) =>
      [0, 0.25, 0.5, 0.75, 1].map((areaProgress) =>
        getBrushPose(area, { brushType, areaProgress, strokePhase: 0 }),
      ),
    );

    expect(new Set(poses.map((pose) => findAreaId([pose])))).toEqual(new Set([area.id]));
  },
);

test.each(AREAS.filter(({ face }) => face !== 'chewing'))(
  'on $id, the head is on the $face side of its bristles',
  (area) => {
    const pose = getBrushPose(area, { brushType: 'manual', areaProgress: 0.5, strokePhase: 0 });

    const head = {
      x: pose.x - HANDLE_Y * pose.flip * Math.sin(pose.angle),
      y: pose.y + HANDLE_Y * pose.flip * Math.cos(pose.angle),
    };
    const isHeadOutside = getDistance(head, MOUTH_CENTER) > getDistance(pose, MOUTH_CENTER);
    expect(isHeadOutside).toBe(area.face === 'outer');
  },
);

test.each(BRUSH_TYPES)(
  'the %s brush passes within 5 units of each tooth, from the last molar to the front',
  (brushType) => {
    const distances = TOOTH_SHAPES.map((tooth, toothIndex) =>
      getDistance(getChewingPose(brushType, toothIndex + 0.5), tooth),
    );

    expect(Math.max(...distances)).toBeLessThan(5);
  },
);

test('the electric brush is stationary from 10% to 70% of the time of a tooth', () => {
  expect(getChewingPose('electric', 2.7)).toEqual(getChewingPose('electric', 2.1));
});

test('the manual brush moves over 10 units from 10% to 70% of the time of a tooth', () => {
  expect(getDistance(getChewingPose('manual', 2.7), getChewingPose('manual', 2.1))).toBeGreaterThan(
    10,
  );
});

test('a manual stroke on a chewing face is longer than 10 units', () => {
  expect(getStrokeLength('manual')).toBeGreaterThan(10);
});

test('an electric stroke on a chewing face is shorter than 2 units', () => {
  expect(getStrokeLength('electric')).toBeLessThan(2);
});

test('getStrokePhase returns 0 for the negative positionMs of the lead-in', () => {
  expect(getStrokePhase(-1500, 'manual')).toBe(0);
});
