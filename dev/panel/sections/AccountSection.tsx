import {useDemoAccounts, useDemoSignIn} from '../hooks';
import {PanelButton, PanelSection} from '../parts';

export function AccountSection() {
  const accounts = useDemoAccounts();
  const signIn = useDemoSignIn();

  return (
    <PanelSection title="Sign in as" error={signIn.error}>
      {accounts?.map(({email, handle}) => (
        <PanelButton
          key={email}
          label={`@${handle}`}
          onPress={() => signIn.mutate(email)}
        />
      ))}
    </PanelSection>
  );
}
