import Animated from 'react-native-reanimated';

import { durationsMs } from '../../styles/layout';

const FADE_IN_ANIMATION = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durationsMs.transition,
};

/** A view that fades in when it mounts. Change its `key` to fade in new content. */
export function FadeIn({ style, ...props }) {
  return <Animated.View style={[style, FADE_IN_ANIMATION]} {...props} />;
}
