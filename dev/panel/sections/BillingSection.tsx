import {focusManager, useMutation} from '@tanstack/react-query';
import {useStore} from 'zustand';

import type {BillingOutcome} from '../../standIns/billing';
import {useDevTools} from '../context';
import type {SubscriptionChange} from '../devApi';
import {useStoredTokens} from '../hooks';
import {PanelButton, PanelSection} from '../parts';

const OUTCOMES: BillingOutcome[] = [
  'purchased',
  'cancelled',
  'pending',
  'failed',
  'unavailable',
];

const SUBSCRIPTION_BUTTONS: [string, SubscriptionChange][] = [
  ['Lapse', 'lapse'],
  ['Renew', 'renew'],
  ['Renew in the store only', 'renew?store_only=true'],
];

/** Makes the app refetch its user. A reload would erase the stand-in's transactions. */
function simulateForegrounding(): void {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

export function BillingSection() {
  const {devApi, platform} = useDevTools();
  const {billing} = platform;
  const {outcome, pendingProduct} = useStore(billing.state);
  const tokens = useStoredTokens();
  const changeSubscription = useMutation({
    mutationFn: (change: SubscriptionChange) =>
      devApi.changeSubscription(tokens!.accessToken, change),
    onSuccess: simulateForegrounding,
  });

  if (!tokens) {
    return null;
  }
  return (
    <>
      <PanelSection title={`Next purchase: ${outcome}`}>
        {OUTCOMES.map(name => (
          <PanelButton
            key={name}
            label={name}
            onPress={() => billing.setOutcome(name)}
          />
        ))}
        {pendingProduct && (
          <PanelButton
            label="Approve the pending purchase"
            onPress={billing.approvePendingPurchase}
          />
        )}
      </PanelSection>
      <PanelSection title="Subscription" error={changeSubscription.error}>
        {SUBSCRIPTION_BUTTONS.map(([label, change]) => (
          <PanelButton
            key={change}
            label={label}
            onPress={() => changeSubscription.mutate(change)}
          />
        ))}
      </PanelSection>
    </>
  );
}
