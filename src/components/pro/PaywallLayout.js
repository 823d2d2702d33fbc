import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/layout';
import { Mascot } from '../artwork/Mascot';
import { Rays } from '../artwork/Rays';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

const BENEFIT_ICONS = {
  statistics: 'stats-chart',
  health: 'heart',
  sounds: 'musical-notes',
  icons: 'apps',
};
const MAX_MASCOT_SIZE = 160;
const RAYS_SIZE_RATIO = 2.3;

/** The mascot, `title`, `children` and the benefits. The mascot takes the height that remains. */
export function PaywallLayout({ title, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [artworkSize, handleArtworkLayout] = useLayoutSize();
  const mascotSize = Math.min(artworkSize.height, MAX_MASCOT_SIZE);

  return (
    <Screen
      kind="sheet"
      backdrop={
        <View style={[styles.backdrop, { height: artworkSize.height }]}>
          <Rays size={mascotSize * RAYS_SIZE_RATIO} />
        </View>
      }
      footer={footer}
    >
      <View onLayout={handleArtworkLayout} style={styles.artwork}>
        <View style={styles.mascot}>
          <Mascot mood="cheer" size={mascotSize} />
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {children}
      <ListGroup>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            icon={icon}
            title={t(`pro.benefits.${benefit}.title`)}
            subtitle={t(`pro.benefits.${benefit}.subtitle`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: spacing.xl, left: 0, right: 0 },
  artwork: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE + spacing.lg, alignItems: 'flex-end' },
  mascot: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
