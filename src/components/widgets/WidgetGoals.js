import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import { DayDot } from '../common/DayDot';
import { Text } from '../common/Text';

// More goals in one row would overlap WidgetStreak.
const MAX_ROW_GOAL_COUNT = 3;

function Goal({ goal: { kind, isDone, title, spokenLabel }, isCompact }) {
  return (
    <View
      accessible
      aria-label={spokenLabel}
      style={[styles.goal, isCompact && styles.compactGoal]}
    >
      <DayDot kind={kind} status={isDone ? 'done' : 'open'} size={isCompact ? 26 : 44} />
      <Text variant="caption" color="secondaryText" isBold style={isCompact && styles.compactTitle}>
        {title}
      </Text>
    </View>
  );
}

function GoalColumn({ goals }) {
  return (
    <View style={styles.column}>
      {goals.map((goal) => (
        <Goal key={goal.kind} goal={goal} isCompact />
      ))}
    </View>
  );
}

export function WidgetGoals({ goals }) {
  return (
    <View style={styles.row}>
      {goals.length <= MAX_ROW_GOAL_COUNT ? (
        goals.map((goal) => <Goal key={goal.kind} goal={goal} />)
      ) : (
        <>
          <GoalColumn goals={goals.slice(0, 2)} />
          <GoalColumn goals={goals.slice(2)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.md },
  goal: { alignItems: 'center', gap: spacing.xs },
  compactGoal: { flexDirection: 'row' },
  compactTitle: { fontSize: 10 },
});
