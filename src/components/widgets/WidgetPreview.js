import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { WidgetChart } from './WidgetChart';
import { WidgetGoals } from './WidgetGoals';
import { WidgetStreak } from './WidgetStreak';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { Pill } from '../common/Pill';
import { Separator } from '../common/Separator';

const DIMENSIONS = {
  small: { width: 158, height: 158 },
  medium: { height: 158 },
  large: { height: 354 },
};

/**
 * Draws `entry`, a result of buildWidgetEntry, as targets/widget/EntryView.swift does.
 * `size` is a key of DIMENSIONS.
 */
export function WidgetPreview({ size, entry }) {
  const { colors } = useTheme();
  const hasGoals = size !== 'small';
  return (
    <MaxFontScaleContext value={1}>
      <LinearGradient
        colors={[colors.panel, colors.card]}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.widget, DIMENSIONS[size]]}
      >
        <View style={[styles.row, size !== 'large' && styles.expandedRow]}>
          <WidgetStreak streak={entry.streak} />
          {hasGoals && <WidgetGoals goals={entry.goals} />}
        </View>
        <View style={styles.row}>
          <Pill
            label={entry.statusLabel}
            icon={entry.isActiveDay ? 'checkmark-circle' : 'play'}
            tone={entry.isActiveDay ? 'success' : 'accent'}
            style={[
              styles.status,
              !entry.isActiveDay && [styles.prompt, { borderColor: colors.accent }],
            ]}
          />
          {hasGoals && entry.extraLabel && <Pill label={entry.extraLabel} tone="success" />}
        </View>
        {size === 'large' && (
          <>
            <Separator />
            <WidgetChart chart={entry.chart} />
          </>
        )}
      </LinearGradient>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  widget: { ...shapes.card, gap: spacing.md, padding: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  expandedRow: { flex: 1 },
  status: { flexShrink: 1 },
  prompt: { borderWidth: 1 },
});
