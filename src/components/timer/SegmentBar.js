import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { FACES } from '../../domain/areas';
import { shapes, spacing } from '../../styles/layout';

function ActiveFill({ motion: { areaProgress } }) {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: areaProgress.get() }] }));
  return <Animated.View style={[styles.fill, { backgroundColor: colors.floss }, fillStyle]} />;
}

/** One segment per area, grouped by quadrant: filled when done, and outlined when skipped. */
export function SegmentBar({ areas, progress: { activeAreaIndex, doneAreaIds }, motion }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {areas.map((area, areaIndex) => (
        <View
          key={area.id}
          style={[
            styles.segment,
            { backgroundColor: doneAreaIds.includes(area.id) ? colors.accent : colors.track },
            areaIndex < activeAreaIndex && [styles.passedSegment, { borderColor: colors.accent }],
            areaIndex > 0 && area.face === FACES[0] && styles.quadrantStart,
          ]}
        >
          {areaIndex === activeAreaIndex && <ActiveFill motion={motion} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { ...shapes.capsule, flex: 1, height: 8, overflow: 'hidden' },
  passedSegment: { borderWidth: 1.5 },
  quadrantStart: { marginLeft: spacing.xs + 2 },
  fill: { flex: 1, transformOrigin: 'left' },
});
