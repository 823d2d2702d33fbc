import { StyleSheet, View } from 'react-native';

import { useAnimatedPosition } from './useAnimatedPosition';
import { useSessionEnding } from './useSessionEnding';
import { useTimer } from './useTimer';
import { useTimerCues } from './useTimerCues';
import { Screen } from '../../components/common/Screen';
import { AreaTitle } from '../../components/timer/AreaTitle';
import { MouthGuide } from '../../components/timer/MouthGuide';
import { SegmentBar } from '../../components/timer/SegmentBar';
import { TimerControls } from '../../components/timer/TimerControls';
import { TimerHeader } from '../../components/timer/TimerHeader';
import { TipCard } from '../../components/timer/TipCard';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { pauseTimer, skipArea, skipLeadIn } from '../../domain/timer';
import { spacing } from '../../styles/layout';

// The Timer never scrolls, so larger text would leave no space for the mouth.
const MAX_FONT_SCALE = 1.25;

export function TimerScreen() {
  const plan = useAppStore((state) => state.plan);
  const { timer, progress, applyTransition } = useTimer(plan);
  const positionMs = useAnimatedPosition(timer);
  useTimerCues(progress);
  const { stopSession, resumeSession } = useSessionEnding({ timer, progress, applyTransition });
  const pauseReason = progress.phase === 'ended' ? null : timer.pauseReason;

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <Screen
        kind="full"
        isScrollable={false}
        header={<TimerHeader progress={progress} />}
        footer={
          <TimerControls
            isPaused={Boolean(pauseReason)}
            canSkip={progress.phase === 'brushing'}
            onStop={stopSession}
            onPause={() => applyTransition(pauseTimer)}
            onResume={resumeSession}
            onSkip={() => applyTransition(skipArea)}
          />
        }
      >
        <View style={styles.content}>
          <SegmentBar progress={progress} positionMs={positionMs} />
          <AreaTitle activeAreaIndex={progress.activeAreaIndex} />
          <MouthGuide
            progress={progress}
            positionMs={positionMs}
            isPaused={Boolean(pauseReason)}
            onSkipLeadIn={() => applyTransition(skipLeadIn)}
          />
          <TipCard progress={progress} plan={plan} pauseReason={pauseReason} />
        </View>
      </Screen>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
