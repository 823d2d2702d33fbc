import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { clampValue } from '../../domain/numbers';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../styles/layout';
import {
  BRUSH_REACH_WIDTH,
  CENTER_HEIGHT,
  CENTER_WIDTH,
  MOUTH_HEIGHT,
} from '../artwork/mouth/arch';
import { AreaHighlight } from '../artwork/mouth/AreaHighlight';
import { Braces } from '../artwork/mouth/Braces';
import { Brush } from '../artwork/mouth/Brush';
import { Mouth } from '../artwork/mouth/Mouth';
import { FadeIn } from '../common/FadeIn';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function formatCaption({ phase, activeArea, nextArea }, isPaused, t) {
  if (isPaused) return t('timer.paused');
  if (phase === 'leadIn') return t('timer.getReady');
  if (!nextArea) return t('timer.lastArea');
  return t(
    `timer.next.${nextArea.quadrant === activeArea.quadrant ? nextArea.face : nextArea.quadrant.id}`,
  );
}

/** Fills the centre of the mouth, which the brush never enters. */
function Countdown({ scale, progress, isPaused }) {
  const { t } = useTranslation();
  const isLeadIn = progress.phase === 'leadIn';
  const captionSize = clampValue(14 * scale, 10, 14);
  return (
    <MaxFontScaleContext value={1}>
      <View
        accessible
        role="timer"
        style={[styles.countdown, { width: CENTER_WIDTH * scale, height: CENTER_HEIGHT * scale }]}
      >
        <Text
          variant="countdown"
          color={isLeadIn ? 'accentText' : 'text'}
          size={Math.max(78 * scale, 1)}
          style={{ marginBottom: -14 * scale }}
        >
          {progress.countdownSec}
        </Text>
        <Text variant="secondary" color="secondaryText" isBold isCentered size={captionSize}>
          {formatCaption(progress, isPaused, t)}
        </Text>
        {isLeadIn && (
          <Text variant="caption" color="secondaryText" isCentered size={captionSize - 1}>
            {t('timer.startNow')}
          </Text>
        )}
      </View>
    </MaxFontScaleContext>
  );
}

/** The mouth, brush and countdown, as large as the remaining space allows. */
export function MouthGuide({ plan, progress, motion, isPaused, onSkipLeadIn }) {
  const { t } = useTranslation();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const scale = Math.min(width / BRUSH_REACH_WIDTH, height / MOUTH_HEIGHT);
  const { activeArea, doneAreaIds } = progress;

  return (
    <View testID="mouth-guide" onLayout={handleLayout} style={styles.guide}>
      <View aria-hidden style={styles.sideLabels}>
        <Text variant="secondary" color="secondaryText" isBold>
          {t('timer.leftSide')}
        </Text>
        <Text variant="secondary" color="secondaryText" isBold>
          {t('timer.rightSide')}
        </Text>
      </View>
      <View style={[styles.artwork, isPaused && styles.pausedArtwork]}>
        <Mouth scale={scale} doneAreaIds={doneAreaIds} activeAreaId={activeArea.id} />
        <AreaHighlight key={activeArea.id} scale={scale} area={activeArea} motion={motion} />
        {plan.braces && <Braces scale={scale} />}
        <FadeIn key={`brush.${activeArea.id}`} style={[StyleSheet.absoluteFill, styles.artwork]}>
          <Brush scale={scale} area={activeArea} brushType={plan.brushType} motion={motion} />
        </FadeIn>
      </View>
      <Countdown scale={scale} progress={progress} isPaused={isPaused} />
      {progress.phase === 'leadIn' && (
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
    left: -spacing.xs,
    right: -spacing.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  countdown: { alignItems: 'center' },
});
