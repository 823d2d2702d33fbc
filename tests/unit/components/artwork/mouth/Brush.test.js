import { render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Brush } from '../../../../../src/components/artwork/mouth/Brush';
import { AREAS } from '../../../../../src/domain/areas';
import { buildMotion, getTransform } from '../../../../utils/mouthGeometry';

/** Renders a manual brush on upperRight.outer, and returns its transform. */
function renderBrush({ scale = 1, ...motionValues }) {
  render(
    <Brush scale={scale} area={AREAS[0]} brushType="manual" motion={buildMotion(motionValues)} />,
  );
  return getTransform(screen.getByTestId('manual-brush', { includeHiddenElements: true }));
}

afterEach(() => {
  useReducedMotion.mockReturnValue(false);
});

test('translateX decreases toward the front teeth as areaProgress increases', () => {
  expect(renderBrush({ areaProgress: 0.8 }).translateX).toBeLessThan(
    renderBrush({ areaProgress: 0.2 }).translateX,
  );
});

test('the translation is proportional to scale', () => {
  const { translateX, translateY } = renderBrush({ scale: 1 });

  expect(renderBrush({ scale: 0.5 })).toMatchObject({
    translateX: translateX / 2,
    translateY: translateY / 2,
  });
});

test('with Reduce Motion, the transform is independent of positionMs and areaProgress', () => {
  useReducedMotion.mockReturnValue(true);

  expect(renderBrush({ positionMs: 8000, areaProgress: 0.8 })).toEqual(
    renderBrush({ positionMs: 2000, areaProgress: 0.2 }),
  );
});
