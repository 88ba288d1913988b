import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useListWrites} from '../../hooks/useListWrites';
import {useProAccess} from '../../hooks/useProAccess';
import type {SmartList} from '../../hooks/useSmartLists';
import {askConfirmation, showSaveFailure, type ButtonProps} from '../shared';
import {openSmartListForm} from './SmartListForm';

interface SmartListActions {
  editAction: ButtonProps;
  requestDeletion(): void;
}

/** Both actions open the Paywall first for a user without Pro. */
export function useSmartListActions(list: SmartList): SmartListActions {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isPro, requirePro} = useProAccess();
  const {deleteList} = useListWrites();

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('lists.detail.deleteTitle', {name: list.name}),
      message: t('smartLists.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await deleteList(list).catch(showSaveFailure);
    }
  }

  return {
    editAction: {
      label: t('smartLists.editRules'),
      icon: isPro ? 'pencil-outline' : 'lock-outline',
      onPress: () => requirePro('smartLists', () => openSmartListForm({list})),
    },
    requestDeletion: () => requirePro('smartLists', confirmDeletion),
  };
}
