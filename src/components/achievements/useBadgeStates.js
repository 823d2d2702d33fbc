import { useMemo } from 'react';

import { useAppStore } from '../../context/RuntimeContext';
import { listBadgeStates } from '../../domain/achievements';
import { selectStatistics } from '../../store/selectors';

export function useBadgeStates() {
  const achievements = useAppStore((state) => state.achievements);
  const statistics = useAppStore(selectStatistics);
  return useMemo(() => listBadgeStates(achievements, statistics), [achievements, statistics]);
}
