import {useTranslation} from 'react-i18next';
import {ListRow} from '../shared';
import {useInviteFriend} from './useInviteFriend';

export function InviteFriendRow() {
  const {t} = useTranslation();
  const {label, icon, onPress} = useInviteFriend();

  return (
    <ListRow
      title={label}
      subtitle={t('social.invite.description')}
      icon={icon}
      onPress={onPress}
    />
  );
}
