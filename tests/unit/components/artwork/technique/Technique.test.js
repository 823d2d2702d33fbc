import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Technique } from '../../../../../src/components/artwork/technique/Technique';
import { AREAS } from '../../../../../src/domain/areas';
import { buildMotion, getTransform } from '../../../../utils/mouthGeometry';

function renderTechnique(areaId, areaProgress) {
  const area = AREAS.find(({ id }) => id === areaId);
  render(
    <Technique size={108} area={area} brushType="manual" motion={buildMotion({ areaProgress })} />,
  );
}

function isTransparent(element) {
  if (!element) return false;
  return StyleSheet.flatten(element.props.style)?.opacity === 0 || isTransparent(element.parent);
}

/** Returns the name of the topmost stroke that is not transparent. */
function getVisibleStrokeName() {
  const strokes = screen.getAllByTestId(/^stroke-/, { includeHiddenElements: true });
  return strokes.findLast((stroke) => !isTransparent(stroke)).props.testID.replace('stroke-', '');
}

test.each([
  ['upperRight.outer', 0.9, 'circles'],
  ['upperRight.inner', 0.5, 'circles'],
  ['upperRight.inner', 0.7, 'upright'],
  ['upperRight.chewing', 0.9, 'backAndForth'],
])('%s at areaProgress %d shows the stroke %s', (areaId, areaProgress, expectedName) => {
  renderTechnique(areaId, areaProgress);

  expect(getVisibleStrokeName()).toBe(expectedName);
});

test.each([
  ['upperLeft.outer', 1],
  ['lowerLeft.outer', -1],
])('%s draws the upper-jaw scene with scaleY %i', (areaId, expectedScaleY) => {
  renderTechnique(areaId, 0);

  expect(getTransform(screen.root).scaleY).toBe(expectedScaleY);
});
