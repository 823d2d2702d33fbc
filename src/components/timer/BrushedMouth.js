import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AREA_IDS } from '../../domain/areas';
import { Mascot } from '../artwork/Mascot';
import { MOUTH_HEIGHT } from '../artwork/mouth/arch';
import { Mouth } from '../artwork/mouth/Mouth';

const SCREEN_HEIGHT_RATIO = 0.33;
const MASCOT_SIZE = 120;

/** The mouth as brushed, around the mascot. */
export function BrushedMouth({ doneAreaIndexes, mood }) {
  const scale = (useSafeAreaFrame().height * SCREEN_HEIGHT_RATIO) / MOUTH_HEIGHT;
  return (
    <View style={styles.container}>
      <Mouth scale={scale} doneAreaIds={doneAreaIndexes.map((index) => AREA_IDS[index])} />
      <View style={styles.mascot}>
        <Mascot mood={mood} size={MASCOT_SIZE * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  mascot: { position: 'absolute' },
});
