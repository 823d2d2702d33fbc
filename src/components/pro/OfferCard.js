import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

export function OfferCard({ offer, isSelected, isDisabled, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`pro.periods.${offer.period}.name`);
  const unit = t(`pro.periods.${offer.period}.unit`);
  const saving =
    offer.savingPercent > 0 && t('pro.offers.saving', { percent: offer.savingPercent });

  return (
    <Card
      role="radio"
      label={[name, offer.displayPrice, unit, saving].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      isRepeatable
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, { borderColor: isSelected ? colors.accent : colors.card }]}
    >
      <View style={styles.row}>
        <Text isBold>{name}</Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'secondaryText'}
        />
      </View>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {offer.displayPrice}
      </Text>
      <View style={styles.row}>
        <Text variant="caption" color="secondaryText">
          {unit}
        </Text>
        {saving && <Pill tone="success" label={saving} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderWidth: 2, paddingHorizontal: spacing.md, paddingVertical: 9 },
  row: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
