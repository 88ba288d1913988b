import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {z} from 'zod';
import {useAuth} from '../../hooks/useAuth';
import {
  HANDLE_PATTERN,
  useHandleAvailability,
  useSetHandle,
} from '../../hooks/useHandle';
import {i18n} from '../../i18n';
import {useTheme} from '../../theme';
import {Button, FormTextField, Icon} from '../shared';
import {SignInStep} from './SignInStep';

const handleFormSchema = z.object({
  handle: z.string().trim().regex(HANDLE_PATTERN, i18n.t('signIn.handle.rule')),
});

export function ChooseHandleScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {signOut} = useAuth();
  const setHandle = useSetHandle();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(handleFormSchema),
    defaultValues: {handle: ''},
  });
  const handle = useWatch({control, name: 'handle'}).trim();
  const availability = useHandleAvailability(handle);

  const submitHandle = handleSubmit(values =>
    setHandle.mutate(values.handle, {
      onError: ({message}) => setError('handle', {message}),
    }),
  );

  const indicators = {
    unknown: null,
    checking: <ActivityIndicator color={colors.textSecondary} />,
    available: <Icon name="check-circle" color="primary" />,
    taken: <Icon name="alert-circle" color="error" />,
  };

  return (
    <SignInStep
      title={t('signIn.handle.title')}
      message={t('signIn.handle.message')}
      onBack={() => signOut()}>
      <FormTextField
        control={control}
        name="handle"
        label={t('signIn.handle.label')}
        placeholder={t('signIn.handle.placeholder')}
        icon="at"
        hint={
          availability === 'available'
            ? t('signIn.handle.available', {handle})
            : t('signIn.handle.rule')
        }
        error={
          availability === 'taken'
            ? t('signIn.handle.taken', {handle})
            : undefined
        }
        trailing={indicators[availability]}
        autoFocus
        autoCapitalize="none"
        autoComplete="username-new"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitHandle()}
      />
      <Button
        label={t('signIn.handle.submit')}
        disabled={availability === 'taken'}
        isLoading={setHandle.isPending}
        onPress={() => submitHandle()}
      />
    </SignInStep>
  );
}
