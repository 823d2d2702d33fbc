import { startReconciler } from './startReconciler';
import { isPastExpiry } from '../domain/entitlement';

/** Checks the subscription at launch, in the foreground, at its expiry and on each transaction. */
export function startEntitlementSync(runtime) {
  const { checkEntitlement } = runtime.actions;
  const removeListener = runtime.services.billing.addTransactionListener(checkEntitlement);
  const stopReconciler = startReconciler(runtime, {
    name: 'entitlement',
    selectInputs: (state) => [isPastExpiry(state.entitlement, state.nowMs)],
    reconcileState: checkEntitlement,
  });

  return () => {
    removeListener();
    stopReconciler();
  };
}
