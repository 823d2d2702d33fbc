import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CareCard } from './CareCard';
import { Button } from '../common/Button';

export function DentistCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CareCard summary={summary}>
      <Button
        variant={summary.status === 'onTrack' ? 'secondary' : 'primary'}
        label={t('care.dentist_visit.add')}
        isCompact
        onPress={() => navigation.navigate('CareRecord', { kind: summary.kind })}
      />
    </CareCard>
  );
}
