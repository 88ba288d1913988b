import {
  useTierRefusals,
  useUnfinishedTransactions,
} from '../../hooks/usePlanSync';

/** Synchronizes the plan with the store and the server while a user is signed in. */
export function PlanSync() {
  useUnfinishedTransactions();
  useTierRefusals();
  return null;
}
