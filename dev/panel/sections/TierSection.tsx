import {useMutation} from '@tanstack/react-query';

import {useDevTools} from '../context';
import {useStoredTokens} from '../hooks';
import {PanelButton, PanelSection} from '../parts';

export function TierSection() {
  const {devApi, reloadApp} = useDevTools();
  const tokens = useStoredTokens();
  const setTier = useMutation({
    mutationFn: (tier: 'free' | 'pro') =>
      devApi.setTier(tokens!.accessToken, tier),
    onSuccess: reloadApp,
  });

  if (!tokens) {
    return null;
  }
  return (
    <PanelSection title="Set tier" error={setTier.error}>
      <PanelButton label="Free" onPress={() => setTier.mutate('free')} />
      <PanelButton label="Pro" onPress={() => setTier.mutate('pro')} />
    </PanelSection>
  );
}
