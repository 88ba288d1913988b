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

  async function confirmExit(list: PlaceList, exit: 'delete' | 'leave') {
    const isConfirmed = await askConfirmation({
      title: t(`lists.detail.${exit}Title`, {name: list.name}),
      message: t(`lists.detail.${exit}Message`),
      confirmLabel: t(`lists.detail.${exit}Confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await (exit === 'delete' ? deleteList : leaveList)(list).catch(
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
    const createExitAction = (exit: 'delete' | 'leave'): MenuAction => ({
      label: t(`lists.detail.${exit}`),
      icon: exit === 'delete' ? 'trash-can-outline' : 'logout',
      isDestructive: true,
      onPress: () => confirmExit(list, exit),
    });
    const actionsByRole = {
      owner: [editAction, membersAction, createExitAction('delete')],
      collaborator: [membersAction, reportAction, createExitAction('leave')],
      invitee: [reportAction],
      viewer: [reportAction],
    };
    openActionMenu({title: list.name, actions: actionsByRole[list.role]});
  };
}
