import { startReconciler } from './startReconciler';
import { isPastExpiry } from '../domain/entitlement';

/** Checks the subscription at launch, in the foreground, at its expiry and on each transaction. */
export function startEntitlementSync(runtime) {
  const { checkEntitlement, runAllSyncs } = runtime.actions;
  const removeListener = runtime.services.billing.addTransactionListener(runAllSyncs);
  const stopReconciler = startReconciler(runtime, {
    name: 'entitlement',
    selectInputs: (state) => [isPastExpiry(state.entitlement, state.nowMs)],
    reconcileState: checkEntitlement,
    // A check fails while the device is offline.
    isFailureExpected: true,
  });

  return () => {
    removeListener();
    stopReconciler();
  };
}
