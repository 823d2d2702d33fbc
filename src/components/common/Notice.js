import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONES } from '../../styles/colors';
import { MIN_TOUCH_SIZE, shapes, spacing } from '../../styles/layout';

/**
 * An inline hint, result or error, with an optional `action` of `{ label, onPress }`.
 * `tone` is a key of TONES. VoiceOver announces a 'danger' or 'success' notice when it appears.
 */
export function Notice({
  message,
  tone = 'accent',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
  action,
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'danger' || tone === 'success' ? message : null);

  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background], borderColor: colors.track }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <Text variant="secondary">{message}</Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="secondary" color={foreground} isBold style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={foreground} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...shapes.button,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { flexShrink: 1 },
});
