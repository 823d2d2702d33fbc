import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PinButton } from './PinButton';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Separator } from '../common/Separator';
import { Text } from '../common/Text';

function DetailLink({ statId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('stats.openDetail');
  return (
    <View style={styles.link}>
      <Separator />
      <ListRow
        title={title}
        label={`${t(`stats.${statId}.title`)}, ${title}`}
        onPress={() => navigation.navigate('StatDetail', { statId })}
      />
    </View>
  );
}

/** The card of one statistic, with its title and pin. Two with `isHalfWidth` share a row. */
export function StatCard({ statId, isHalfWidth, hasDetail, children }) {
  const { t } = useTranslation();
  return (
    <Card style={isHalfWidth ? styles.halfCard : styles.card}>
      <Text
        role="heading"
        variant={isHalfWidth ? 'secondary' : 'heading'}
        color={isHalfWidth ? 'secondaryText' : 'text'}
        isBold
        style={styles.title}
      >
        {t(`stats.${statId}.title`)}
      </Text>
      {children}
      {hasDetail && <DetailLink statId={statId} />}
      <PinButton statId={statId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  halfCard: { flex: 1, gap: 2 },
  link: { marginBottom: -spacing.lg },
  title: { marginRight: spacing.xl },
});
