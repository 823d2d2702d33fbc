import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** The empty state of a screen that needs sessions. `message` says what will appear there. */
export function FirstSessionPrompt({ message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('firstSession.title')}
      message={message}
      action={{
        icon: 'play',
        label: t('common.startBrushing'),
        onPress: () => navigation.navigate('Timer'),
      }}
    />
  );
}
