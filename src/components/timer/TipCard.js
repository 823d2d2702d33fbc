import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { AREAS } from '../../domain/areas';
import { getAreaTipId, getLeadInTipId } from '../../domain/tips';
import { shapes, spacing } from '../../styles/layout';
import { Technique } from '../artwork/Technique';
import { Card } from '../common/Card';
import { FadeIn } from '../common/FadeIn';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const PICTURE_SIZE = 66;

export function TipCard({ progress: { phase, activeAreaIndex }, plan, pauseReason }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { quadrant, face } = AREAS[activeAreaIndex];
  const isInterrupted = pauseReason === 'interruption';
  const tipId = phase === 'leadIn' ? getLeadInTipId(plan) : getAreaTipId(activeAreaIndex, plan);
  const message = isInterrupted ? t('timer.interrupted') : t(`tips.${tipId}`);

  return (
    <Card style={styles.card}>
      <FadeIn key={message} style={styles.content}>
        <View style={[styles.picture, { backgroundColor: colors.accentTint }]}>
          {isInterrupted ? (
            <Icon name="call" size={26} color="accentText" />
          ) : (
            <Technique
              size={PICTURE_SIZE}
              jaw={quadrant.jaw}
              face={face}
              isUpright={tipId === 'upright'}
              hasBraces={plan.braces && face === 'outer'}
            />
          )}
        </View>
        <Text numberOfLines={3} adjustsFontSizeToFit style={styles.message}>
          {message}
        </Text>
      </FadeIn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingVertical: 0 },
  // A fixed height keeps the mouth from resizing when the tip changes.
  content: {
    height: PICTURE_SIZE + 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  picture: {
    ...shapes.control,
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  message: { flex: 1 },
});
