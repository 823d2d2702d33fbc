import { useEffect, useEffectEvent, useState } from 'react';

import { useAchievementTexts } from './useAchievementTexts';
import { useAppStore } from '../../context/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { selectUnseenAchievements } from '../../store/achievementSelectors';

/**
 * Holds the items of the pending celebration and the `selected` one, which is undefined when there
 * are none. A newly unlocked item is selected, announced, and marked with a haptic pulse.
 */
export function useCelebration() {
  const achievements = useAppStore(selectUnseenAchievements);
  const getAchievementTexts = useAchievementTexts();
  const [selectedId, setSelectedId] = useState(null);
  const [knownIds, setKnownIds] = useState([]);
  const newAchievement = achievements.find(({ id }) => !knownIds.includes(id));
  if (newAchievement) {
    setSelectedId(newAchievement.id);
    setKnownIds(achievements.map(({ id }) => id));
  }

  const playPulse = useEffectEvent(useHaptics());
  useEffect(() => {
    if (knownIds.length > 0) playPulse();
  }, [knownIds]);

  const selected = achievements.find(({ id }) => id === selectedId) ?? achievements[0];
  const texts = selected && getAchievementTexts(selected);
  useAnnouncement(texts && `${texts.unlockLabel}: ${texts.title}`);

  return { achievements, selected, selectAchievement: setSelectedId };
}
