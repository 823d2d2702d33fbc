import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';
import { AccentGradient } from '../common/AccentGradient';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function Control({ icon, label, isPrimary, ...props }) {
  const { colors } = useTheme();
  const boxShadow = isPrimary ? colors.accentShadow : colors.cardShadow;
  return (
    <Touchable label={label} style={styles.control} {...props}>
      <View
        style={[
          styles.disc,
          isPrimary && styles.primaryDisc,
          { backgroundColor: colors.card, boxShadow },
        ]}
      >
        {isPrimary && <AccentGradient style={styles.primaryFill} />}
        <Icon name={icon} size={isPrimary ? 36 : 22} color={isPrimary ? 'onAccent' : 'text'} />
      </View>
      <Text variant="caption" color="secondaryText" isBold isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function TimerControls({ isPaused, canSkip, onStop, onPause, onResume, onSkip }) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <Control icon="stop" label={t('timer.stop')} isRepeatable onPress={onStop} />
      <Control
        isPrimary
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'timer.resume' : 'timer.pause')}
        onPress={isPaused ? onResume : onPause}
      />
      <Control
        icon="play-skip-forward"
        label={t('timer.skipArea')}
        isDisabled={!canSkip}
        isRepeatable
        onPress={onSkip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center' },
  control: { width: 110, alignItems: 'center', gap: spacing.xs },
  disc: {
    ...shapes.capsule,
    width: 58,
    height: 58,
    marginVertical: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primaryDisc: { width: 76, height: 76, marginVertical: 0 },
  primaryFill: { ...shapes.capsule, position: 'absolute', inset: 0 },
});
