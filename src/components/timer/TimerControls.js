import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useWindowSize } from '../../hooks/useWindowSize';
import { shapes, spacing } from '../../styles/layout';
import { AccentGradient } from '../common/AccentGradient';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function Control({ icon, label, isPrimary, ...props }) {
  const { colors } = useTheme();
  const { isShort } = useWindowSize();
  const primarySize = isShort ? 62 : 76;
  const size = isPrimary ? primarySize : primarySize - 16;
  const boxShadow = isPrimary ? colors.accentShadow : colors.cardShadow;
  return (
    <Touchable label={label} style={styles.control} {...props}>
      <View
        style={[
          styles.disc,
          { width: size, height: size, marginVertical: (primarySize - size) / 2 },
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

export function TimerControls({ progress, isPaused, onBack, onPause, onResume, onSkip }) {
  const { t } = useTranslation();
  const isBrushing = progress.phase === 'brushing';
  return (
    <View style={styles.controls}>
      <Control
        icon="play-skip-back"
        label={t('timer.back')}
        isDisabled={!isBrushing || progress.activeAreaIndex === 0}
        onPress={onBack}
      />
      <Control
        isPrimary
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'timer.resume' : 'timer.pause')}
        onPress={isPaused ? onResume : onPause}
      />
      <Control
        icon="play-skip-forward"
        label={t('timer.skipArea')}
        isDisabled={!isBrushing}
        onPress={onSkip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center' },
  control: { width: 110, flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  disc: {
    ...shapes.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primaryFill: { ...shapes.capsule, position: 'absolute', inset: 0 },
});
