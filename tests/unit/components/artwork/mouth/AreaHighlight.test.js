import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AreaHighlight } from '../../../../../src/components/artwork/mouth/AreaHighlight';
import { AREAS } from '../../../../../src/domain/areas';
import { buildMotion } from '../../../../utils/mouthGeometry';

test.each([
  [0, [1, 1, 1, 1, 1, 1, 1]],
  [0.5, [1, 1, 1, 0.5, 0, 0, 0]],
  [1, [0, 0, 0, 0, 0, 0, 0]],
])(
  'at areaProgress %d, the tint opacities from the front tooth to the last molar are %j',
  (areaProgress, expectedOpacities) => {
    render(<AreaHighlight scale={1} area={AREAS[0]} motion={buildMotion({ areaProgress })} />);

    const opacities = screen
      .getAllByTestId('tooth-tint', { includeHiddenElements: true })
      .map(({ props }) => StyleSheet.flatten(props.style))
      .toSorted((first, second) => first.left - second.left)
      .map(({ opacity }) => opacity);
    expect(opacities).toEqual(expectedOpacities);
  },
);
