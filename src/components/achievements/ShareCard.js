import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { lightColors } from '../../styles/colors';
import { Badge } from '../artwork/badge/Badge';
import { Mascot } from '../artwork/Mascot';
import { Rays } from '../artwork/Rays';
import { Text } from '../common/Text';

const IMAGE_SIZE_PX = 1080;
const LAYOUT_UNIT_COUNT = 360;

/** The shared picture of an `award`. Its size in points is IMAGE_SIZE_PX pixels on every screen. */
export function ShareCard({ ref, award }) {
  const { t } = useTranslation();
  const size = IMAGE_SIZE_PX / PixelRatio.get();
  const unit = size / LAYOUT_UNIT_COUNT;

  return (
    <ThemeProvider colorScheme="light">
      <MaxFontScaleContext value={1}>
        <View
          ref={ref}
          aria-hidden
          collapsable={false}
          style={[styles.card, { width: size, height: size, padding: 12 * unit }]}
        >
          <LinearGradient
            colors={[lightColors.intensity[1], lightColors.background]}
            style={StyleSheet.absoluteFill}
          />
          <View>
            <Rays size={440 * unit} isStill />
            <Badge {...award.artwork} size={196 * unit} />
          </View>
          <Text variant="title" isCentered numberOfLines={1} adjustsFontSizeToFit size={28 * unit}>
            {award.title}
          </Text>
          <Text isCentered size={15 * unit}>
            {award.accomplishment}
          </Text>
          <View style={[styles.signature, { gap: 5 * unit, marginTop: 14 * unit }]}>
            <Mascot size={28 * unit} />
            <Text variant="figure" color="accentText" size={18 * unit}>
              {t('common.appName')}
            </Text>
            <Text color="secondaryText" size={12 * unit}>{`· ${award.date}`}</Text>
          </View>
        </View>
      </MaxFontScaleContext>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: lightColors.background,
  },
  signature: { flexDirection: 'row', alignItems: 'center' },
});
