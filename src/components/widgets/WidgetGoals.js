import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import { DayDot } from '../common/DayDot';
import { Text } from '../common/Text';

const MAX_FULL_SIZE_GOAL_COUNT = 3;

export function WidgetGoals({ goals }) {
  const isCompact = goals.length > MAX_FULL_SIZE_GOAL_COUNT;
  return (
    <View style={[styles.goals, isCompact && styles.compactGoals]}>
      {goals.map(({ kind, isDone, title, spokenLabel }) => (
        <View key={kind} accessible aria-label={spokenLabel} style={styles.goal}>
          <DayDot kind={kind} isDone={isDone} size={isCompact ? 36 : 44} />
          <Text
            variant="caption"
            color="secondaryText"
            isBold
            style={isCompact && styles.compactTitle}
          >
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  goals: { flexDirection: 'row', gap: spacing.sm },
  compactGoals: { gap: spacing.xs },
  goal: { alignItems: 'center', gap: spacing.xs },
  compactTitle: { fontSize: 10 },
});
