import { useEffect, useRef } from 'react';

import { useAppStore, useServices } from '../../context/RuntimeContext';
import { getCueName } from '../../domain/timer';
import { useHaptics } from '../../hooks/useHaptics';
import { selectSoundId } from '../../store/selectors';

/** Plays the sound of each change of `progress`, with a haptic pulse for all but the start. */
export function useTimerCues(progress) {
  const { timerAudio } = useServices();
  const playPulse = useHaptics();
  const soundId = useAppStore(selectSoundId);
  const previousProgressRef = useRef(progress);

  useEffect(() => {
    const cueName = getCueName(previousProgressRef.current, progress);
    previousProgressRef.current = progress;
    if (!cueName) return;
    timerAudio.playCue(soundId, cueName);
    if (cueName !== 'start') playPulse({ isDouble: cueName !== 'area' });
  });
}
