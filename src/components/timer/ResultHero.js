import { StyleSheet, View } from 'react-native';

import { listOtherAreaIds } from '../../domain/areas';
import { useWindowSize } from '../../hooks/useWindowSize';
import { spacing } from '../../styles/layout';
import { Mascot } from '../artwork/Mascot';
import { MOUTH_HEIGHT } from '../artwork/mouth/arch';
import { Mouth } from '../artwork/mouth/Mouth';
import { Text } from '../common/Text';

const MASCOT_SIZE = 120;

/** The brushed mouth around the mascot, above a headline. */
export function ResultHero({ unfinishedAreaIds, mood, title, message }) {
  const { height, isShort } = useWindowSize();
  const scale = (height * (isShort ? 0.28 : 0.34)) / MOUTH_HEIGHT;
  return (
    <View style={styles.hero}>
      <View style={styles.artwork}>
        <Mouth scale={scale} doneAreaIds={listOtherAreaIds(unfinishedAreaIds)} isResult />
        <View style={styles.mascot}>
          <Mascot mood={mood} size={MASCOT_SIZE * scale} reactionKey={title} />
        </View>
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text variant="secondary" color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center' },
  artwork: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.sm },
  mascot: { position: 'absolute' },
});
