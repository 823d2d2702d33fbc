import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AREA_IDS } from '../../domain/areas';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../styles/layout';
import { MOUTH_HEIGHT, MOUTH_WIDTH } from '../artwork/mouth/arch';
import { AreaHighlight } from '../artwork/mouth/AreaHighlight';
import { Brush } from '../artwork/mouth/Brush';
import { Mouth } from '../artwork/mouth/Mouth';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function Countdown({ countdownSec, isLeadIn, isPaused }) {
  const { t } = useTranslation();
  const runningCaption = isLeadIn
    ? t('timer.getReady')
    : t('timer.secondsUnit', { count: countdownSec });
  return (
    <View accessible role="timer" style={styles.countdown}>
      <Text variant="countdown" color={isLeadIn ? 'accentText' : 'text'}>
        {countdownSec}
      </Text>
      <Text variant="secondary" color="secondaryText" isBold isCentered style={styles.caption}>
        {isPaused ? t('timer.paused') : runningCaption}
      </Text>
      {isLeadIn && (
        <Text variant="caption" color="secondaryText" isCentered style={styles.leadInHint}>
          {t('timer.startNow')}
        </Text>
      )}
    </View>
  );
}

/** The mouth, brush and countdown, as large as the remaining space allows. */
export function MouthGuide({ progress, positionMs, isPaused, onSkipLeadIn }) {
  const { t } = useTranslation();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const scale = Math.min(width / MOUTH_WIDTH, height / MOUTH_HEIGHT);
  const { activeAreaIndex, areaStartMs, areaEndMs, countdownSec, doneAreaIndexes } = progress;
  const isLeadIn = progress.phase === 'leadIn';

  return (
    <View onLayout={handleLayout} style={styles.guide}>
      <View style={[styles.artwork, isPaused && styles.pausedArtwork]}>
        <Mouth scale={scale} doneAreaIds={doneAreaIndexes.map((index) => AREA_IDS[index])} />
        <AreaHighlight scale={scale} activeAreaIndex={activeAreaIndex} />
        <Brush
          scale={scale}
          activeAreaIndex={activeAreaIndex}
          areaStartMs={areaStartMs}
          areaEndMs={areaEndMs}
          positionMs={positionMs}
          isPaused={isPaused}
        />
      </View>
      <View aria-hidden style={styles.sideLabels}>
        <Text color="secondaryText" isBold>
          {t('timer.leftSide')}
        </Text>
        <Text color="secondaryText" isBold>
          {t('timer.rightSide')}
        </Text>
      </View>
      <Countdown countdownSec={countdownSec} isLeadIn={isLeadIn} isPaused={isPaused} />
      {isLeadIn && (
        <Touchable
          label={t('timer.startNow')}
          onPress={onSkipLeadIn}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  artwork: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pausedArtwork: { opacity: 0.55 },
  sideLabels: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  countdown: { width: 128, alignItems: 'center' },
  caption: { marginTop: -spacing.md },
  leadInHint: { position: 'absolute', top: '100%', width: 100 },
});
