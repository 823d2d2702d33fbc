import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PinButton } from './PinButton';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** The card of one statistic, with its title and pin. Two with `isHalfWidth` share a row. */
export function StatCard({ statId, isHalfWidth, children }) {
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
      <PinButton statId={statId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  halfCard: { flex: 1, gap: 2 },
  title: { marginRight: spacing.xl },
});
