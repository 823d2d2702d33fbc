import { useAppStore } from '../../context/RuntimeContext';
import { listBadgeStates } from '../../domain/achievements';
import { selectStatistics } from '../../store/selectors';

export function useBadgeStates() {
  const achievements = useAppStore((state) => state.achievements);
  return listBadgeStates(achievements, useAppStore(selectStatistics));
}
