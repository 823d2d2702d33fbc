import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { AchievementBadge } from './AchievementBadge';
import { useAchievementTexts } from './useAchievementTexts';
import { useFormatters } from '../../context/LocaleContext';
import { lightColors } from '../../styles/colors';
import { Mascot } from '../artwork/Mascot';
import { Rays } from '../artwork/Rays';
import { ShareButton } from '../common/ShareButton';
import { Text } from '../common/Text';

const IMAGE_SIZE_PX = 1080;
const LAYOUT_UNIT_COUNT = 360;

/** Its size in points is IMAGE_SIZE_PX pixels on every screen. */
function ShareCard({ achievement, texts }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const size = IMAGE_SIZE_PX / PixelRatio.get();
  const unit = size / LAYOUT_UNIT_COUNT;

  return (
    <LinearGradient
      colors={[lightColors.intensity[1], lightColors.background]}
      style={[styles.card, { width: size, height: size, padding: 12 * unit }]}
    >
      <View>
        <Rays size={440 * unit} isStill />
        <AchievementBadge achievement={achievement} size={196 * unit} />
      </View>
      <Text variant="title" isCentered numberOfLines={1} adjustsFontSizeToFit size={28 * unit}>
        {texts.title}
      </Text>
      <Text isCentered size={15 * unit}>
        {texts.accomplishment}
      </Text>
      <View style={[styles.signature, { gap: 5 * unit, marginTop: 14 * unit }]}>
        <Mascot size={28 * unit} isStill />
        <Text variant="figure" color="accentText" size={18 * unit}>
          {t('common.appName')}
        </Text>
        <Text
          color="secondaryText"
          size={12 * unit}
        >{`· ${formatDay(achievement.unlockDayIndexes.at(-1))}`}</Text>
      </View>
    </LinearGradient>
  );
}

/** Shares the picture and text of an unlocked AchievementState. */
export function AchievementShareButton({ achievement, ...buttonProps }) {
  const getAchievementTexts = useAchievementTexts();
  const texts = getAchievementTexts(achievement);
  return (
    <ShareButton imageName={texts.name} message={texts.shareMessage} {...buttonProps}>
      <ShareCard achievement={achievement} texts={texts} />
    </ShareButton>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  signature: { flexDirection: 'row', alignItems: 'center' },
});
