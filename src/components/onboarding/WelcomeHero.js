import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWindowSize } from '../../hooks/useWindowSize';
import { Mascot } from '../artwork/Mascot';
import { Rays } from '../artwork/Rays';
import { Text } from '../common/Text';

const SCREEN_HEIGHT_RATIO = 0.215;
const RAYS_SIZE_RATIO = 1.9;

export function WelcomeHero() {
  const { t } = useTranslation();
  const mascotSize = useWindowSize().height * SCREEN_HEIGHT_RATIO;

  return (
    <>
      <View style={styles.artwork}>
        <Rays size={mascotSize * RAYS_SIZE_RATIO} />
        <View>
          <Mascot mood="cheer" size={mascotSize} />
        </View>
      </View>
      <Text role="heading" variant="title" isCentered size={32}>
        {t('welcome.title')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
