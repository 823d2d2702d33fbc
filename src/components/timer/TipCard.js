import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { getAreaTipId, getLeadInTipId } from '../../domain/tips';
import { useWindowSize } from '../../hooks/useWindowSize';
import { shapes, spacing } from '../../styles/layout';
import { Technique } from '../artwork/technique/Technique';
import { Card } from '../common/Card';
import { FadeIn } from '../common/FadeIn';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function TipCard({
  plan,
  progress: { phase, activeArea, activeAreaIndex },
  motion,
  pauseReason,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useWindowSize();
  const pictureSize = isShort ? 80 : 108;
  const isInterrupted = pauseReason === 'interruption';
  const tipId = phase === 'leadIn' ? getLeadInTipId(plan) : getAreaTipId(activeAreaIndex, plan);
  const textKey = isInterrupted ? 'timer.interrupted' : `tips.${tipId}`;

  return (
    <Card style={styles.card}>
      {/* A fixed height keeps the mouth from resizing when the tip changes. */}
      <FadeIn key={textKey} style={[styles.content, { height: pictureSize }]}>
        <View style={[styles.picture, { width: pictureSize, backgroundColor: colors.accentTint }]}>
          {isInterrupted ? (
            <Icon name="call" size={32} color="accentText" />
          ) : (
            <Technique
              size={pictureSize}
              area={activeArea}
              brushType={plan.brushType}
              hasBraces={plan.braces}
              motion={motion}
            />
          )}
        </View>
        <View accessible style={styles.texts}>
          <Text isBold numberOfLines={1} adjustsFontSizeToFit size={isShort ? 15 : 16}>
            {t(`${textKey}.title`)}
          </Text>
          <Text
            variant="secondary"
            color="secondaryText"
            numberOfLines={3}
            adjustsFontSizeToFit
            size={isShort ? 13 : 15}
            style={styles.message}
          >
            {t(`${textKey}.message`)}
          </Text>
        </View>
      </FadeIn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  content: { flexDirection: 'row', gap: spacing.md },
  picture: {
    ...shapes.control,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  texts: { flex: 1, justifyContent: 'center' },
  message: { flexShrink: 1 },
});
