import { useTranslation } from 'react-i18next';

import { useStoreApi } from '../context/RuntimeContext';
import { selectAchievementStates } from '../store/achievementSelectors';
import { selectStatistics } from '../store/selectors';

/** Returns a function that describes the progress toward the next floss badge in the latest state. */
export function useFlossProgressFormatter() {
  const { t } = useTranslation();
  const store = useStoreApi();

  return function formatFlossProgress() {
    const state = store.getState();
    const statistics = selectStatistics(state);
    const nextBadge = selectAchievementStates(state).find(
      ({ family, isUnlocked }) => family === 'floss' && !isUnlocked,
    );
    if (!nextBadge) return t('floss.loggedTotal', { count: statistics.flossDayCount });
    const name = t(`achievements.names.${nextBadge.id}`);
    return t('floss.loggedProgress', { count: nextBadge.goal - nextBadge.count, name });
  };
}
