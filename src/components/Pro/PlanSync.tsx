import {
  useTierRefusals,
  useUnfinishedTransactions,
} from '../../hooks/usePlanSync';

/** Keeps the plan in step with the store and the server while a user is signed in. */
export function PlanSync() {
  useUnfinishedTransactions();
  useTierRefusals();
  return null;
}
