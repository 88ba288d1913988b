import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useListWrites} from '../../hooks/useListWrites';
import type {PlaceList} from '../../types/lists';
import {openReportForm} from '../Moderation/ReportForm';
import {
  askConfirmation,
  openActionMenu,
  showSaveFailure,
  type MenuAction,
} from '../shared';
import {openListForm} from './ListForm';
import {MembersSheet} from './MembersSheet';
import {openListSheet} from './openListSheet';

/** Returns a function that opens the menu of what the user's role allows for a list. */
export function useListMenu(): (list: PlaceList) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deleteList, leaveList} = useListWrites();

  async function confirmRemoval(list: PlaceList, removal: 'delete' | 'leave') {
    const isConfirmed = await askConfirmation({
      title: t(`lists.detail.${removal}Title`, {name: list.name}),
      message: t(`lists.detail.${removal}Message`),
      confirmLabel: t(`lists.detail.${removal}Confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await (removal === 'delete' ? deleteList : leaveList)(list).catch(
        showSaveFailure,
      );
    }
  }

  return list => {
    const editAction: MenuAction = {
      label: t('lists.form.editTitle'),
      icon: 'pencil-outline',
      onPress: () => openListForm({list}),
    };
    const membersAction: MenuAction = {
      label: t('lists.members.title'),
      icon: 'account-multiple-outline',
      onPress: () => openListSheet(list.id, MembersSheet),
    };
    const reportAction: MenuAction = {
      label: t('lists.detail.report'),
      icon: 'flag-outline',
      onPress: () =>
        openReportForm({
          name: list.name,
          subject: {user_id: list.owner.id, list_id: list.id},
        }),
    };
    const createRemovalAction = (removal: 'delete' | 'leave'): MenuAction => ({
      label: t(`lists.detail.${removal}`),
      icon: removal === 'delete' ? 'trash-can-outline' : 'logout',
      isDestructive: true,
      onPress: () => confirmRemoval(list, removal),
    });
    const actionsByRole = {
      owner: [editAction, membersAction, createRemovalAction('delete')],
      collaborator: [membersAction, reportAction, createRemovalAction('leave')],
      invitee: [reportAction],
      viewer: [reportAction],
    };
    openActionMenu({title: list.name, actions: actionsByRole[list.role]});
  };
}
