import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { Screen } from '../common/Screen';

/** The frame of a sheet that edits one line of the plan review. Edits apply at once. */
export function DraftSheet({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      kind="sheet"
      title={title}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {children}
    </Screen>
  );
}
