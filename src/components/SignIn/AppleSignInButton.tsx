import {useTranslation} from 'react-i18next';
import {useAppleSignIn} from '../../hooks/useSignIn';
import {Banner, Button} from '../shared';

export function AppleSignInButton() {
  const {t} = useTranslation();
  const {mutate: signIn, isPending, error} = useAppleSignIn();

  return (
    <>
      {error && <Banner isRounded tone="error" message={error.message} />}
      <Button
        label={t('signIn.apple.continue')}
        icon="apple"
        variant="inverse"
        isLoading={isPending}
        onPress={() => signIn()}
      />
    </>
  );
}
