import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { TONES } from '../../styles/colors';
import { shapes, spacing } from '../../styles/layout';
import { Mascot } from '../artwork/Mascot';
import { AccentGradient } from '../common/AccentGradient';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';

const PILL_PROPS_BY_STATUS = {
  off: { tone: 'neutral' },
  waiting: { tone: 'neutral', icon: 'time' },
  synced: { tone: 'success', icon: 'checkmark-circle' },
};

/** Illustrates the two apps above `status`, a key of PILL_PROPS_BY_STATUS. */
export function HealthConnection({ status, waitingCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pillProps = PILL_PROPS_BY_STATUS[status];

  return (
    <View style={styles.container}>
      <View style={styles.discs}>
        <AccentGradient style={styles.disc}>
          <Mascot mood={status === 'synced' ? 'cheer' : 'smile'} size={50} />
        </AccentGradient>
        <Icon name="swap-horizontal" size={28} color={TONES[pillProps.tone].foreground} />
        <View style={[styles.disc, { backgroundColor: colors.dangerTint }]}>
          <Icon name="heart" size={40} color="danger" />
        </View>
      </View>
      <Pill label={t(`health.status.${status}`, { count: waitingCount })} {...pillProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  discs: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  disc: {
    ...shapes.capsule,
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
