import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { AREAS, FACES } from '../../domain/areas';
import { shapes, spacing } from '../../styles/layout';

function ActiveFill({ areaStartMs, areaEndMs, positionMs }) {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => {
    const areaProgress = (positionMs.get() - areaStartMs) / (areaEndMs - areaStartMs);
    return { transform: [{ scaleX: Math.max(areaProgress, 0) }] };
  });
  return <Animated.View style={[styles.fill, { backgroundColor: colors.floss }, fillStyle]} />;
}

/** One segment per area, grouped by quadrant: filled when done, and outlined when skipped. */
export function SegmentBar({ progress, positionMs }) {
  const { colors } = useTheme();
  const { activeAreaIndex, areaStartMs, areaEndMs, doneAreaIndexes } = progress;
  return (
    <View aria-hidden style={styles.bar}>
      {AREAS.map((area, areaIndex) => (
        <View
          key={areaIndex}
          style={[
            styles.segment,
            { backgroundColor: doneAreaIndexes.includes(areaIndex) ? colors.accent : colors.track },
            areaIndex < activeAreaIndex && [styles.passedSegment, { borderColor: colors.accent }],
            areaIndex > 0 && area.face === FACES[0] && styles.quadrantStart,
          ]}
        >
          {areaIndex === activeAreaIndex && (
            <ActiveFill areaStartMs={areaStartMs} areaEndMs={areaEndMs} positionMs={positionMs} />
          )}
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
