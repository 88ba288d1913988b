import {useLatestSignInCode} from '../hooks';
import {PanelSection, PanelText} from '../parts';

export function SignInCodeSection() {
  const latestCode = useLatestSignInCode();

  return (
    <PanelSection title="Latest sign-in code">
      <PanelText>
        {latestCode ? `${latestCode.code} for ${latestCode.recipient}` : 'None'}
      </PanelText>
    </PanelSection>
  );
}
