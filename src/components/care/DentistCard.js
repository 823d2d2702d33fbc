import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CareCard } from './CareCard';
import { useAppointmentChange } from './useAppointmentChange';
import { useCareLogging } from './useCareLogging';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Separator } from '../common/Separator';
import { Text } from '../common/Text';

function VisitQuestion({ appointmentDayIndex }) {
  const { t } = useTranslation();
  const changeAppointment = useAppointmentChange();
  const logCare = useCareLogging('dentist_visit');
  return (
    <>
      <Text isBold>{t('care.appointment.question')}</Text>
      <View style={styles.buttons}>
        <Button
          label={t('care.appointment.confirm')}
          isCompact
          onPress={() => logCare({ dayIndex: appointmentDayIndex })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('care.appointment.deny')}
          isCompact
          onPress={() => changeAppointment(null)}
          style={styles.button}
        />
      </View>
    </>
  );
}

function VisitButtons({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBooked = status === 'booked';
  return (
    <View style={styles.buttons}>
      <Button
        variant={isBooked || status === 'onTrack' ? 'secondary' : 'primary'}
        label={t('care.dentist_visit.add')}
        isCompact
        onPress={() => navigation.navigate('CareRecord', { kind: 'dentist_visit' })}
        style={styles.button}
      />
      {!isBooked && (
        <Button
          variant="secondary"
          label={t('care.appointment.book')}
          isCompact
          onPress={() => navigation.navigate('Appointment')}
          style={styles.button}
        />
      )}
    </View>
  );
}

export function DentistCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, appointmentDayIndex, latestRecord } = summary;
  return (
    <CareCard summary={summary}>
      {status === 'unconfirmed' ? (
        <VisitQuestion appointmentDayIndex={appointmentDayIndex} />
      ) : (
        <VisitButtons status={status} />
      )}
      <View style={styles.summaryLink}>
        <Separator />
        <ListRow
          icon="document-text"
          title={t(latestRecord ? 'summary.sinceVisitTitle' : 'summary.sixMonthsTitle')}
          subtitle={t('summary.visitHint')}
          onPress={() => navigation.navigate('VisitSummary')}
        />
      </View>
    </CareCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  summaryLink: { marginBottom: -spacing.md },
});
