import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuidance } from './useGuidance';
import { useSessionEnding } from './useSessionEnding';
import { useTimer } from './useTimer';
import { useTimerCues } from './useTimerCues';
import { useTimerMotion } from './useTimerMotion';
import { Screen } from '../../components/common/Screen';
import { AreaTitle } from '../../components/timer/AreaTitle';
import { MouthGuide } from '../../components/timer/MouthGuide';
import { SegmentBar } from '../../components/timer/SegmentBar';
import { TimerControls } from '../../components/timer/TimerControls';
import { TimerHeader } from '../../components/timer/TimerHeader';
import { TipCard } from '../../components/timer/TipCard';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { createGuestPlan } from '../../domain/plan';
import { pauseTimer, restartPreviousArea, skipArea, skipLeadIn } from '../../domain/timer';
import { spacing } from '../../styles/layout';

// The Timer never scrolls, so larger text would leave no space for the mouth.
const MAX_FONT_SCALE = 1.25;

/** The route's optional parameter `guestAgeBand` runs a guest plan, and stores nothing. */
export function TimerScreen({ route }) {
  const guestAgeBand = route.params?.guestAgeBand;
  const storedPlan = useAppStore((state) => state.plan);
  const plan = guestAgeBand ? createGuestPlan(guestAgeBand) : storedPlan;
  const { updatePreferences } = useActions();
  const [isSpoken, setIsSpoken] = useState(
    useAppStore((state) => state.preferences.spokenGuidance),
  );

  const { timer, progress, applyTransition } = useTimer(plan);
  const { stopSession, resumeSession } = useSessionEnding(
    { timer, progress, applyTransition },
    guestAgeBand,
  );
  const motion = useTimerMotion(timer, progress);
  const pauseReason = progress.phase === 'ended' ? null : timer.pauseReason;
  const isPaused = pauseReason !== null;
  useTimerCues(progress);
  useGuidance(progress, { isPaused, isSpoken });

  function toggleSpeech() {
    setIsSpoken(!isSpoken);
    if (!guestAgeBand) updatePreferences({ spokenGuidance: !isSpoken });
  }

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <Screen
        kind="full"
        isScrollable={false}
        header={
          <TimerHeader
            progress={progress}
            isGuest={Boolean(guestAgeBand)}
            isSpoken={isSpoken}
            onStop={stopSession}
            onToggleSpeech={toggleSpeech}
          />
        }
        footer={
          <TimerControls
            progress={progress}
            isPaused={isPaused}
            onBack={() => applyTransition(restartPreviousArea)}
            onPause={() => applyTransition(pauseTimer)}
            onResume={resumeSession}
            onSkip={() => applyTransition(skipArea)}
          />
        }
      >
        <View style={styles.content}>
          <SegmentBar areas={timer.areas} progress={progress} motion={motion} />
          <AreaTitle progress={progress} hasMascot={plan.ageBand === 'child'} />
          <MouthGuide
            plan={plan}
            progress={progress}
            motion={motion}
            isPaused={isPaused}
            onSkipLeadIn={() => applyTransition(skipLeadIn)}
          />
          <TipCard plan={plan} progress={progress} motion={motion} pauseReason={pauseReason} />
        </View>
      </Screen>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
