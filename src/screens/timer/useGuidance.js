import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../context/LocaleContext';
import { useServices } from '../../context/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Names the active area when it begins or resumes: by speech if `isSpoken`, and otherwise by VoiceOver. */
export function useGuidance({ phase, activeArea }, { isPaused, isSpoken }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { speech } = useServices();
  const hasEnded = phase === 'ended';
  const guidanceKey = hasEnded ? 'timer.spokenFinish' : `areas.${activeArea.id}`;
  const guidance = phase === 'leadIn' || isPaused ? null : t(guidanceKey);

  useEffect(() => {
    if (!isSpoken || !guidance) return undefined;
    speech.speakText(guidance, language);
    // The final utterance continues after the Timer unmounts.
    if (hasEnded) return undefined;
    return () => {
      speech.stopSpeaking();
    };
  }, [guidance, hasEnded, isSpoken, language, speech]);

  useAnnouncement(isSpoken ? null : guidance);
}
