import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../context/LocaleContext';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { spacing } from '../../../styles/layout';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';

/** The compact form of a statistic, with a small picture as `children`. A tap opens its card. */
export function StatTile({ statId, title, value, caption, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useWindowSize();
  const heading = title ?? t(`stats.${statId}.title`);
  return (
    <Card
      label={`${heading}: ${value} ${caption}`}
      onPress={() => navigation.navigate('Stats', { statId })}
      style={styles.tile}
    >
      <Text variant="caption" color="secondaryText" isBold>
        {heading}
      </Text>
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        </View>
        {!isNarrow && children}
      </View>
    </Card>
  );
}

/** A StatTile whose value is `count`, with the plural-aware translation `unitKey` as its caption. */
export function CountTile({ count, unitKey, ...tileProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return <StatTile value={formatNumber(count)} caption={t(unitKey, { count })} {...tileProps} />;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: 14, paddingVertical: 10 },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
});
