import { startReconciler } from './startReconciler';
import { commitSessionChanges } from '../store/commitSessionChanges';
import { selectHasUnreadData } from '../store/selectors';

/**
 * Evaluates achievements once all data has been read. Termination between the writes of `sessions`
 * and `achievements`, or a save during a read failure, can leave a badge earned but not unlocked.
 */
export function startAchievementSync(runtime) {
  return startReconciler(runtime, {
    selectInputs: (state) => [selectHasUnreadData(state)],
    reconcileState: () => commitSessionChanges(runtime.store, {}),
  });
}
