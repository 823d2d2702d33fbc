import { StyleSheet } from 'react-native';

import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, shapes, spacing } from '../../styles/layout';

export function Toast({ message, actionLabel, onAction }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <FadeIn style={[styles.toast, { backgroundColor: colors.toast }]}>
      <Text role="alert" variant="secondary" color="toastText" style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Touchable label={actionLabel} onPress={onAction} style={styles.action}>
          <Text variant="secondary" color="toastAction" isBold>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shapes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
