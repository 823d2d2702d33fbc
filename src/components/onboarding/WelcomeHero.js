import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useLanguage } from '../../context/LocaleContext';
import { getTextStyle } from '../../styles/typography';
import { Mascot } from '../artwork/Mascot';
import { Rays } from '../artwork/Rays';
import { Text } from '../common/Text';

const SCREEN_HEIGHT_SHARE = 0.215;
const RAYS_SIZE_RATIO = 1.9;
const TITLE_SCALE = 1.2;

export function WelcomeHero() {
  const { t } = useTranslation();
  const language = useLanguage();
  const mascotSize = useSafeAreaFrame().height * SCREEN_HEIGHT_SHARE;
  // Scaling the language's own metrics keeps the taller lines of Chinese and Hindi.
  const { fontSize, lineHeight } = getTextStyle({ variant: 'title', language });
  const titleStyle = { fontSize: fontSize * TITLE_SCALE, lineHeight: lineHeight * TITLE_SCALE };

  return (
    <>
      <View style={styles.artwork}>
        <Rays size={mascotSize * RAYS_SIZE_RATIO} />
        <View>
          <Mascot mood="cheer" size={mascotSize} />
        </View>
      </View>
      <Text role="heading" variant="title" isCentered style={titleStyle}>
        {t('welcome.title')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
