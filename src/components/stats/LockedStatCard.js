import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PinButton } from './PinButton';
import { spacing } from '../../styles/layout';
import { StatTeaser } from '../artwork/StatTeaser';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

export function LockedStatCard({ statId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`stats.${statId}.title`);
  const teaser = t(`stats.${statId}.teaser`);

  return (
    <View>
      <Card
        label={[title, t('stats.unlock'), teaser].join(', ')}
        onPress={() => navigation.navigate('Paywall', { featureId: statId })}
      >
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.body}>
          <View style={styles.texts}>
            <Text variant="secondary" color="secondaryText">
              {teaser}
            </Text>
            <Pill icon="lock-closed" label={t('stats.unlock')} />
          </View>
          <StatTeaser statId={statId} width={80} />
        </View>
      </Card>
      <PinButton statId={statId} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: spacing.xl },
  body: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg, marginTop: spacing.xs },
  texts: { flex: 1, alignSelf: 'flex-start', alignItems: 'flex-start', gap: spacing.sm },
});
