import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useRequestSignInCode} from '../../hooks/useSignIn';
import {i18n} from '../../i18n';
import {Button, FormTextField} from '../shared';
import {SignInStep} from './SignInStep';

const emailFormSchema = z.object({
  // The server decides which addresses are valid; this catches typos only.
  email: z
    .string()
    .trim()
    .regex(z.regexes.unicodeEmail, i18n.t('signIn.email.invalid')),
});

export function EnterEmailScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestCode = useRequestSignInCode();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: {email: ''},
  });

  const submitEmail = handleSubmit(({email}) =>
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('EnterCode', {email}),
      onError: ({message}) => setError('email', {message}),
    }),
  );

  return (
    <SignInStep
      title={t('signIn.email.title')}
      message={t('signIn.email.message')}>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        icon="email-outline"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button
        label={t('signIn.email.submit')}
        isLoading={requestCode.isPending}
        onPress={() => submitEmail()}
      />
    </SignInStep>
  );
}
