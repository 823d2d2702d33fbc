import { StyleSheet, View } from 'react-native';

import { CARE_ICONS, CARE_STATUS_TONES } from './careAppearance';
import { spacing } from '../../styles/layout';
import { CountFigure } from '../common/CountFigure';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';

const RING_SIZE = 100;
const UNIT_KEYS = { overdue: 'care.ring.overdueUnit', booked: 'care.ring.bookedUnit' };

/** Empties as the due date of `summary` approaches, and is full again from that date on. */
export function CareRing({ summary: { kind, status, remainingDayCount, remainingFraction } }) {
  if (status === 'noDate' || status === 'unconfirmed') {
    return (
      <ProgressRing size={RING_SIZE} progress={0}>
        <Icon name={CARE_ICONS[kind]} size={32} color="secondaryText" />
      </ProgressRing>
    );
  }

  const dayCount = Math.abs(remainingDayCount);
  const unitKey = UNIT_KEYS[status] ?? 'care.ring.remainingUnit';
  return (
    <ProgressRing
      size={RING_SIZE}
      progress={remainingDayCount > 0 ? remainingFraction : 1}
      color={CARE_STATUS_TONES[status]}
    >
      <View style={styles.figure}>
        <CountFigure count={dayCount} unitKey={unitKey} />
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'stretch', flexDirection: 'row', paddingHorizontal: spacing.xs },
});
