import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AREA_COUNT } from '../../domain/areas';
import { shapes, spacing } from '../../styles/layout';
import { Mascot } from '../artwork/Mascot';
import { Card } from '../common/Card';
import { FadeIn } from '../common/FadeIn';
import { SpringIn } from '../common/SpringIn';
import { Text } from '../common/Text';

const CHEER_IDS = ['letsGo', 'greatJob', 'keepGoing', 'soShiny', 'wellDone', 'almostDone'];
const SIDE_WIDTH = 72;

function CheerBubble({ activeAreaIndex }) {
  const { t } = useTranslation();
  const cheerId = CHEER_IDS[Math.floor((activeAreaIndex * CHEER_IDS.length) / AREA_COUNT)];
  return (
    <SpringIn key={cheerId}>
      <Card style={styles.bubble}>
        <Text variant="caption" color="accentText" isBold isCentered allowFontScaling={false}>
          {t(`timer.cheers.${cheerId}`)}
        </Text>
      </Card>
    </SpringIn>
  );
}

/** The name of the active area. With `hasMascot`, the mascot cheers at each area. */
export function AreaTitle({ progress: { activeArea, activeAreaIndex }, hasMascot }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {hasMascot && <Mascot mood="cheer" size={SIDE_WIDTH} reactionKey={activeAreaIndex} />}
      <FadeIn
        key={activeArea.id}
        accessible
        role="heading"
        aria-label={t(`areas.${activeArea.id}`)}
        style={styles.titles}
      >
        <Text
          variant="title"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          size={hasMascot ? 24 : 28}
        >
          {t(`quadrants.${activeArea.quadrant.id}`)}
        </Text>
        <Text variant="heading" color="flossText" isCentered numberOfLines={1} adjustsFontSizeToFit>
          {t(`faces.${activeArea.face}`)}
        </Text>
      </FadeIn>
      {hasMascot && <CheerBubble activeAreaIndex={activeAreaIndex} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: 10 },
  titles: { flex: 1 },
  bubble: {
    ...shapes.button,
    width: SIDE_WIDTH,
    borderBottomLeftRadius: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
