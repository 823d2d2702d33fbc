import { StyleSheet, View } from 'react-native';

import { MascotScene, SCENE_ASPECT_RATIO } from './MascotScene';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { FadeIn } from '../../common/FadeIn';

const MIN_HEIGHT = 72;
const MAX_HEIGHT = 260;

/** A MascotScene in the height that the rest of the screen leaves. It is omitted below MIN_HEIGHT. */
export function FlexibleScene(sceneProps) {
  const [frame, handleLayout] = useLayoutSize();
  const height = Math.min(frame.height, frame.width / SCENE_ASPECT_RATIO, MAX_HEIGHT);
  return (
    <View testID="scene-frame" onLayout={handleLayout} style={styles.frame}>
      {height >= MIN_HEIGHT && (
        <FadeIn style={styles.scene}>
          <MascotScene height={height} {...sceneProps} />
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the scene does not prevent its frame from shrinking.
  scene: { position: 'absolute' },
});
