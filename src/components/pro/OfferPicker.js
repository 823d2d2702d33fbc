import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { OfferCard } from './OfferCard';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { FadeIn } from '../common/FadeIn';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

/** `offers` is null while loading, and empty when the App Store is unavailable. */
export function OfferPicker({ offers, selectedOffer, isDisabled, onSelect, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (offers === null) {
    return (
      <Card style={[styles.frame, styles.loading]}>
        <ActivityIndicator color={colors.accentText} />
        <Text variant="secondary" color="secondaryText" isCentered>
          {t('pro.offers.loading')}
        </Text>
      </Card>
    );
  }

  if (offers.length === 0) {
    return (
      <View style={styles.frame}>
        <Notice
          tone="danger"
          message={t('pro.offers.unavailable')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </View>
    );
  }

  return (
    <FadeIn role="radiogroup" style={[styles.frame, styles.offers]}>
      {offers.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          isSelected={offer === selectedOffer}
          isDisabled={isDisabled}
          onPress={() => onSelect(offer)}
        />
      ))}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  // All states have the height of an OfferCard, so the layout does not shift when prices arrive.
  frame: { minHeight: 100, justifyContent: 'center', marginBottom: spacing.xs },
  loading: { gap: spacing.sm },
  offers: { flexDirection: 'row', gap: spacing.md },
});
