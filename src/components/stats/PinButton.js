import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActions, useAppStore } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { MAX_PINNED_STAT_COUNT } from '../../domain/pinnedStats';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/layout';
import { Pin } from '../artwork/Pin';
import { Touchable } from '../common/Touchable';

/** Sits in the top right corner of a statistic's card. */
export function PinButton({ statId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPinned = useAppStore((state) => state.pinnedStats.some((pin) => pin.statId === statId));
  const { showToast, togglePin } = useActions();

  function handlePress() {
    const successKey = isPinned ? 'stats.pin.removed' : 'stats.pin.added';
    const messageKey = togglePin(statId) ? successKey : 'stats.pin.limitReached';
    showToast({ message: t(messageKey, { limit: MAX_PINNED_STAT_COUNT }) });
  }

  return (
    <Touchable
      role="checkbox"
      label={t('stats.pin.label', { name: t(`stats.${statId}.title`) })}
      aria-checked={isPinned}
      isRepeatable
      onPress={handlePress}
      style={styles.button}
    >
      <Pin color={isPinned ? colors.accent : colors.secondaryText} isFilled={isPinned} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: spacing.xs,
    right: 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
