import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/layout';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function DateContent({ title, date, icon }) {
  return (
    <>
      <Text variant="secondary" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {icon && <Icon name={icon} size={18} color="accentText" />}
      <Text isBold>{date}</Text>
    </>
  );
}

/** The last date of `summary`, which a tap opens for correction, and its due date. */
export function CareDates({ summary: { kind, latestRecord, lastDayIndex, dueDayIndex } }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const last = { title: t(`care.${kind}.lastDate`), date: formatDay(lastDayIndex) };
  const due = { title: t(`care.${kind}.dueDate`), date: formatDay(dueDayIndex) };

  return (
    <View style={styles.dates}>
      <Touchable
        label={`${last.title}, ${last.date}`}
        accessibilityHint={t('care.editHint')}
        onPress={() => navigation.navigate('CareRecord', { kind, recordId: latestRecord.id })}
        style={[styles.row, styles.control]}
      >
        <DateContent {...last} icon="create-outline" />
      </Touchable>
      <View accessible aria-label={`${due.title}, ${due.date}`} style={styles.row}>
        <DateContent {...due} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { marginTop: -spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  control: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
