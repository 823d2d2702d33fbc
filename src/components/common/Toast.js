import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from './FadeIn';
import { SpringIn } from './SpringIn';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, shapes, spacing } from '../../styles/layout';
import { Flame } from '../artwork/Flame';

/** Takes the fields of a toast in the store. */
export function Toast({ message, restoredStreak, actions = [] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = restoredStreak ? t('home.streak.restored', { count: restoredStreak }) : null;
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <FadeIn style={[styles.toast, { backgroundColor: colors.toast }]}>
      {title && (
        <SpringIn>
          <Flame size={34} />
        </SpringIn>
      )}
      <View accessible role="alert" style={styles.texts}>
        {title && (
          <Text variant="secondary" color="toastText" isBold>
            {title}
          </Text>
        )}
        <Text variant={title ? 'caption' : 'secondary'} color="toastText">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
            <Text variant="secondary" color="toastAction" isBold>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shapes.button,
    flexDirection: 'row',
    // Long action labels move below the texts.
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
  },
  texts: { flexGrow: 1, flexBasis: 160, paddingVertical: 10 },
  actions: { flexDirection: 'row', gap: spacing.md, marginRight: -spacing.xs },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
