import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '../context/RuntimeContext';
import { listPendingAwards } from '../domain/achievements';

// Longer than the dismissal of a sheet, during which iOS cannot present another screen.
const LAUNCH_DELAY_MS = 600;

/** Opens the pending celebrations while the tabs are in front, so never over the Timer or a sheet. */
export function useCelebrationLauncher() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const achievements = useAppStore((state) => state.achievements);
  const pendingMilestone = useAppStore(
    (state) => state.milestones.find(({ seen }) => !seen)?.dayCount,
  );
  const isUndoOffered = useAppStore((state) => Boolean(state.toast?.actions));

  useEffect(() => {
    const awards = listPendingAwards(achievements, pendingMilestone);
    if (!isFocused || isUndoOffered || awards.length === 0) return undefined;
    const timeout = setTimeout(
      () => navigation.navigate('Celebration', { awards }),
      LAUNCH_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [achievements, isFocused, isUndoOffered, navigation, pendingMilestone]);
}
