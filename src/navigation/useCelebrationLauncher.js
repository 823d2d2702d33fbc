import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '../context/RuntimeContext';
import { selectUnseenAchievements } from '../store/achievementSelectors';

// Longer than the dismissal of a sheet, during which iOS cannot present another screen.
const LAUNCH_DELAY_MS = 600;

/** Opens the pending celebration once the tabs are focused and no toast offers Undo. */
export function useCelebrationLauncher() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDue = useAppStore(
    (state) => selectUnseenAchievements(state).length > 0 && !state.toast?.actions,
  );

  useEffect(() => {
    if (!isFocused || !isDue) return undefined;
    const timeout = setTimeout(() => navigation.navigate('Celebration'), LAUNCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isDue, isFocused, navigation]);
}
