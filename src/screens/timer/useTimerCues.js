import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../context/LocaleContext';
import { useAppStore, useServices } from '../../context/RuntimeContext';
import { AREAS } from '../../domain/areas';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { selectSoundId } from '../../store/selectors';

function getGuidanceKey({ phase, activeAreaIndex }) {
  if (phase === 'ended') return 'timer.spokenFinish';
  const { quadrant, face } = AREAS[activeAreaIndex];
  return `areas.${quadrant.id}.${face}`;
}

/** Marks each area change and the end with one sound, one haptic pulse and the area's name. */
export function useTimerCues(progress) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { speech, timerAudio } = useServices();
  const playPulse = useHaptics();
  const soundId = useAppStore(selectSoundId);
  const isSpoken = useAppStore((state) => state.preferences.spokenGuidance);

  const { activeAreaIndex, phase } = progress;
  const hasEnded = phase === 'ended';
  const playCue = useEffectEvent((cueName) => {
    timerAudio.playCue(soundId, cueName);
    playPulse();
  });
  useEffect(() => {
    if (activeAreaIndex > 0) playCue(hasEnded ? 'finish' : 'area');
  }, [activeAreaIndex, hasEnded]);

  const guidance = phase === 'leadIn' ? null : t(getGuidanceKey(progress));
  useEffect(() => {
    speech.stopSpeaking();
    if (isSpoken && guidance) speech.speakText(guidance, language);
  }, [guidance, isSpoken, language, speech]);

  // VoiceOver would talk over the spoken guidance.
  useAnnouncement(isSpoken ? null : guidance);
}
