import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/layout';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function DateRow({ title, dayIndex, onEdit }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const label = `${title}, ${formatDay(dayIndex)}`;
  const content = (
    <>
      <Text variant="secondary" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {onEdit && <Icon name="create-outline" size={18} color="accentText" />}
      <Text isBold>{formatDay(dayIndex)}</Text>
    </>
  );
  return onEdit ? (
    <Touchable
      label={label}
      accessibilityHint={t('care.editHint')}
      onPress={onEdit}
      style={[styles.row, styles.control]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

/** The last date of `summary`, and its appointment or else its due date. */
export function CareDates({
  summary: { kind, latestRecord, lastDayIndex, dueDayIndex, appointmentDayIndex },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.dates}>
      {latestRecord && (
        <DateRow
          title={t(`care.${kind}.lastDate`)}
          dayIndex={lastDayIndex}
          onEdit={() => navigation.navigate('CareRecord', { kind, recordId: latestRecord.id })}
        />
      )}
      {appointmentDayIndex === undefined ? (
        <DateRow title={t(`care.${kind}.dueDate`)} dayIndex={dueDayIndex} />
      ) : (
        <DateRow
          title={t('care.appointment.title')}
          dayIndex={appointmentDayIndex}
          onEdit={() => navigation.navigate('Appointment')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { marginTop: -spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  control: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
