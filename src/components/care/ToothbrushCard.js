import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CareCard } from './CareCard';
import { useCareLogging } from './useCareLogging';
import { useAppStore } from '../../context/RuntimeContext';
import { selectCalendarDayIndex } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

export function ToothbrushCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayIndex = useAppStore(selectCalendarDayIndex);
  const { kind, status, lastDayIndex } = summary;
  const logCare = useCareLogging(kind);
  const isReplacedToday = lastDayIndex === todayIndex;

  return (
    <CareCard summary={summary}>
      <View style={styles.buttons}>
        <Button
          variant={status === 'onTrack' ? 'secondary' : 'primary'}
          icon={isReplacedToday && 'checkmark-circle'}
          label={t('care.replacedToday')}
          isCompact
          isDisabled={isReplacedToday}
          onPress={() => logCare({ dayIndex: todayIndex })}
          style={styles.mainButton}
        />
        <IconButton
          variant="tinted"
          icon="calendar-outline"
          color="accentText"
          label={t('care.replacedEarlier')}
          onPress={() => navigation.navigate('CareRecord', { kind, daysAgo: 1 })}
        />
      </View>
    </CareCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainButton: { flex: 1 },
});
