import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {UserProfile} from '../../types/api';
import {openReportForm} from '../Moderation/ReportForm';
import {HeaderIconButton, openActionMenu, type MenuAction} from '../shared';
import {useRelationshipActions} from './useRelationshipActions';

/** Remove friend, Report and Block. */
export function UserMenuButton({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {changeRelationship} = useRelationshipActions(user);

  async function blockUserAndGoBack() {
    if ((await changeRelationship('block')) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const removeAction: MenuAction = {
    label: t('friends.actions.remove'),
    icon: 'account-minus-outline',
    onPress: () => changeRelationship('remove'),
  };
  const actions: MenuAction[] = [
    ...(user.relationship === 'friend' ? [removeAction] : []),
    {
      label: t('moderation.report'),
      icon: 'flag-outline',
      onPress: () =>
        openReportForm({
          name: `@${user.handle}`,
          subject: {user_id: user.id},
          onBlock: blockUserAndGoBack,
        }),
    },
    {
      label: t('moderation.block'),
      icon: 'cancel',
      isDestructive: true,
      onPress: blockUserAndGoBack,
    },
  ];

  return (
    <HeaderIconButton
      icon="dots-horizontal"
      label={t('common.more')}
      onPress={() =>
        openActionMenu({
          title: user.display_name,
          subtitle: `@${user.handle}`,
          actions,
        })
      }
    />
  );
}
