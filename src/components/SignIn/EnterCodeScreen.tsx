import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useRequestSignInCode, useVerifySignInCode} from '../../hooks/useSignIn';
import {i18n} from '../../i18n';
import {AppText, Button, showToast} from '../shared';
import {CODE_LENGTH, CodeField} from './CodeField';
import {SignInStep} from './SignInStep';

const RESEND_DELAY_SECONDS = 30;

const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, i18n.t('signIn.code.invalid')),
});

function useResendCountdown() {
  const [resendTime, setResendTime] = useState(
    () => Date.now() + RESEND_DELAY_SECONDS * 1000,
  );
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  // Reads the clock, because timers pause while the user is in the mail app.
  useEffect(() => {
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, Math.ceil((resendTime - Date.now()) / 1000)),
        ),
      1000,
    );
    return () => clearInterval(timer);
  }, [resendTime]);

  function restartCountdown() {
    setResendTime(Date.now() + RESEND_DELAY_SECONDS * 1000);
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  }

  return {remainingSeconds, restartCountdown};
}

export function EnterCodeScreen({route}: StaticScreenProps<{email: string}>) {
  const {email} = route.params;
  const {t} = useTranslation();
  const verifyCode = useVerifySignInCode();
  const requestCode = useRequestSignInCode();
  const {remainingSeconds, restartCountdown} = useResendCountdown();
  const {control, handleSubmit, setError, clearErrors, reset} = useForm({
    resolver: zodResolver(codeFormSchema),
    reValidateMode: 'onSubmit',
    defaultValues: {code: ''},
  });
  const {field, fieldState} = useController({control, name: 'code'});

  const showError = ({message}: Error) => setError('code', {message});
  const submitCode = handleSubmit(({code}) =>
    verifyCode.mutate({email, code}, {onError: showError}),
  );

  function changeCode(code: string) {
    // A seventh digit leaves the code unchanged and must not count as another attempt.
    if (code === field.value) {
      return;
    }
    clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      void submitCode();
    }
  }

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        reset();
        restartCountdown();
        showToast({message: t('signIn.code.resent')});
      },
      onError: showError,
    });
  }

  return (
    <SignInStep
      title={t('signIn.code.title')}
      message={t('signIn.code.message', {email})}>
      <CodeField
        value={field.value}
        onChange={changeCode}
        error={fieldState.error?.message}
      />
      <Button
        label={t('signIn.code.submit')}
        isLoading={verifyCode.isPending}
        onPress={() => submitCode()}
      />
      {remainingSeconds > 0 ? (
        <AppText color="textSecondary" align="center">
          {t('signIn.code.resendIn', {seconds: remainingSeconds})}
        </AppText>
      ) : (
        <Button
          label={t('signIn.code.resend')}
          variant="text"
          size="small"
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      )}
    </SignInStep>
  );
}
