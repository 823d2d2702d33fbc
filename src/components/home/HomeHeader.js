import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import { IconButton } from '../common/IconButton';
import { Wordmark } from '../common/Wordmark';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Wordmark style={styles.wordmark} />
      <IconButton
        icon="notifications-outline"
        label={t('reminders.title')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wordmark: { flex: 1, paddingLeft: spacing.xs },
});
