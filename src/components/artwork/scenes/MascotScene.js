import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { ACCESSORIES } from './accessories';
import { useTheme } from '../../../context/ThemeContext';
import { shapes } from '../../../styles/layout';
import { FadeIn } from '../../common/FadeIn';
import { Mascot } from '../Mascot';

// The mascot's 100 by 100 box is at the origin of scene coordinates.
const SCENE_HEIGHT = 140;
const SCENE_WIDTH = 240;

/** The ratio of width to height of a scene that is not cropped. */
export const SCENE_ASPECT_RATIO = SCENE_WIDTH / SCENE_HEIGHT;

function AccessoryLayer({ accessoryId, unit }) {
  const left = (100 - SCENE_WIDTH) / 2;
  const top = (100 - SCENE_HEIGHT) / 2;
  return (
    <FadeIn
      testID={`accessory-${accessoryId}`}
      style={[styles.layer, { left: left * unit, top: top * unit }]}
    >
      <Svg
        width={SCENE_WIDTH * unit}
        height={SCENE_HEIGHT * unit}
        viewBox={`${left} ${top} ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <G strokeLinecap="round" strokeLinejoin="round">
          {ACCESSORIES[accessoryId]}
        </G>
      </Svg>
    </FadeIn>
  );
}

/** The mascot on a halo, with `accessoryIds`, keys of ACCESSORIES. It hops when they change. */
export function MascotScene({ accessoryIds, mood, height }) {
  const { colors } = useTheme();
  const unit = height / SCENE_HEIGHT;
  return (
    <View
      aria-hidden
      style={[styles.halo, { width: height, height, backgroundColor: colors.sceneHalo }]}
    >
      <Mascot mood={mood} size={100 * unit} reactionKey={accessoryIds.join()}>
        {accessoryIds.map((accessoryId) => (
          <AccessoryLayer key={accessoryId} accessoryId={accessoryId} unit={unit} />
        ))}
      </Mascot>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    ...shapes.capsule,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  layer: { position: 'absolute' },
});
