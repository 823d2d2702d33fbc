import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;

/** Turns a horizontal swipe over `children` into the `previous` or `next` of a PageSwitcher. */
export function PageSwipe({ testID, previous, next, children }) {
  const swipeGesture = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      const direction = translationX > 0 ? previous : next;
      if (!direction.isDisabled) direction.onPress();
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
