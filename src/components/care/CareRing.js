import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARE_ICONS, CARE_STATUS_TONES } from './careAppearance';
import { useFormatters } from '../../context/LocaleContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { spacing } from '../../styles/layout';
import { Figure } from '../common/Figure';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';

const RING_SIZE = 100;
const MAX_FONT_SCALE = 1.1;

/** Empties as the due date of `summary` approaches, and is full again from that date on. */
export function CareRing({ summary: { kind, status, remainingDayCount, remainingFraction } }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  if (status === 'noDate') {
    return (
      <ProgressRing size={RING_SIZE} progress={0}>
        <Icon name={CARE_ICONS[kind]} size={32} color="secondaryText" />
      </ProgressRing>
    );
  }

  const dayCount = Math.abs(remainingDayCount);
  const unitKey = status === 'overdue' ? 'care.ring.overdueUnit' : 'care.ring.remainingUnit';
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <ProgressRing
        size={RING_SIZE}
        progress={remainingDayCount > 0 ? remainingFraction : 1}
        color={CARE_STATUS_TONES[status]}
      >
        <View style={styles.figure}>
          <Figure value={formatNumber(dayCount)} caption={t(unitKey, { count: dayCount })} />
        </View>
      </ProgressRing>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'stretch', flexDirection: 'row', paddingHorizontal: spacing.xs },
});
