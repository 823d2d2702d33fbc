import { StyleSheet, View } from 'react-native';

import { Flame } from '../artwork/Flame';
import { Text } from '../common/Text';

const LONG_STREAK_DAY_COUNT = 1000;

export function WidgetStreak({ streak: { dayCount, countLabel, unitLabel, spokenLabel } }) {
  return (
    <View accessible aria-label={spokenLabel} style={styles.streak}>
      <View style={styles.countRow}>
        <Flame size={36} isActive={dayCount > 0} />
        <Text
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          size={dayCount >= LONG_STREAK_DAY_COUNT ? 28 : 44}
          style={styles.count}
        >
          {countLabel}
        </Text>
      </View>
      <Text isBold numberOfLines={1} adjustsFontSizeToFit>
        {unitLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  streak: { flexShrink: 1 },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  count: { flexShrink: 1 },
});
