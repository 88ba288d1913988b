import {useTranslation} from 'react-i18next';
import {useAuth} from '../../hooks/useAuth';
import {ListRow} from '../shared';

export function SignOutRow() {
  const {t} = useTranslation();
  const {signOut} = useAuth();
  return (
    <ListRow
      title={t('profile.signOut')}
      icon="logout"
      trailing={null}
      onPress={() => signOut()}
    />
  );
}
