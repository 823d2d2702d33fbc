import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  BRUSH_REACH_WIDTH,
  MOUTH_HEIGHT,
  MOUTH_WIDTH,
} from '../../src/components/artwork/mouth/arch';
import { AreaHighlight } from '../../src/components/artwork/mouth/AreaHighlight';
import { findAreaId, getTransform, parsePathPoints } from '../utils/mouthGeometry';
import { renderApp } from '../utils/renderApp';
import { startBrushing, suspendApp } from '../utils/timer';

// The artwork is hidden from VoiceOver.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Reports the layout at which one unit of mouth coordinates is one point. */
function layOutMouth() {
  fireEvent(screen.getByTestId('mouth-guide'), 'layout', {
    nativeEvent: { layout: { width: BRUSH_REACH_WIDTH, height: MOUTH_HEIGHT } },
  });
}

/** Returns the points that the first Svg in `layer` paints, in mouth coordinates. */
function listPaintedPoints(layer) {
  const { left = 0, top = 0 } = StyleSheet.flatten(layer.props.style) ?? {};
  const [svg] = layer.findAllByType('RNSVGSvgView');
  const [scaleX, , , scaleY] = svg.find(({ props }) => props.matrix).props.matrix;
  return svg
    .findAllByType('RNSVGPath')
    .filter(({ props }) => props.stroke || props.clipPath)
    .flatMap(({ props }) => parsePathPoints(props.d))
    .map(({ x, y }) => ({
      x: x * scaleX - svg.props.minX + left - MOUTH_WIDTH / 2,
      y: y * scaleY - svg.props.minY + top - MOUTH_HEIGHT / 2,
    }));
}

/** Returns the area ids at the rendered positions of the rail, the tooth tints and the brush. */
function findRenderedAreaIds() {
  const tints = screen.getAllByTestId('tooth-tint', INCLUDE_HIDDEN);
  const { translateX, translateY } = getTransform(
    screen.getByTestId('manual-brush', INCLUDE_HIDDEN),
  );
  return {
    rail: findAreaId(listPaintedPoints(screen.UNSAFE_getByType(AreaHighlight.type))),
    tints: tints.map((tint) => findAreaId(listPaintedPoints(tint))),
    brush: findAreaId([{ x: translateX, y: translateY }]),
  };
}

test.each([
  [5, 'Upper right, outer side', 'upperRight.outer'],
  [15, 'Upper right, inner side', 'upperRight.inner'],
  [25, 'Upper right, chewing surface', 'upperRight.chewing'],
  [35, 'Upper left, outer side', 'upperLeft.outer'],
  [45, 'Upper left, inner side', 'upperLeft.inner'],
  [55, 'Upper left, chewing surface', 'upperLeft.chewing'],
  [65, 'Lower left, outer side', 'lowerLeft.outer'],
  [75, 'Lower left, inner side', 'lowerLeft.inner'],
  [85, 'Lower left, chewing surface', 'lowerLeft.chewing'],
  [95, 'Lower right, outer side', 'lowerRight.outer'],
  [105, 'Lower right, inner side', 'lowerRight.inner'],
  [115, 'Lower right, chewing surface', 'lowerRight.chewing'],
])(
  'at %i s, the highlight and the brush are on the area titled "%s"',
  async (elapsedSec, title, areaId) => {
    const services = await renderApp();
    await startBrushing();
    layOutMouth();

    await suspendApp(services, elapsedSec);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(findRenderedAreaIds()).toEqual({
      rail: areaId,
      tints: Array(7).fill(areaId),
      brush: areaId,
    });
  },
);

test('the side label L precedes R in their row', async () => {
  await renderApp();

  await startBrushing();

  const labels = screen.getAllByText(/^[LR]$/, INCLUDE_HIDDEN);
  expect(labels.map(({ props }) => props.children)).toEqual(['L', 'R']);
});

test('brushType electric replaces the manual brush', async () => {
  await renderApp({ plan: { brushType: 'electric' } });

  await startBrushing();

  expect(screen.getByTestId('electric-brush', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByTestId('manual-brush', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
});

test('the mouth has braces when plan.braces is true', async () => {
  await renderApp({ plan: { braces: true } });

  await startBrushing();

  expect(screen.getByTestId('braces', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('the mouth has no braces when plan.braces is false', async () => {
  await renderApp({ plan: { braces: false } });

  await startBrushing();

  expect(screen.queryByTestId('braces', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
});
