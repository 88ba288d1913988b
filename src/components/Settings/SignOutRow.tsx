import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '../shared';
import {useSignOut} from '../Sync/useSignOut';

export function SignOutRow() {
  const {t} = useTranslation();
  const {requestSignOut, isSending} = useSignOut();
  return (
    <ListRow
      title={t('profile.signOut')}
      icon="logout"
      subtitle={isSending ? t('sync.signOut.sending') : undefined}
      trailing={isSending ? <ActivityIndicator /> : null}
      onPress={isSending ? undefined : requestSignOut}
    />
  );
}
