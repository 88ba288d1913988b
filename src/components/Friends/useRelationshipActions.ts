import {useTranslation} from 'react-i18next';
import {
  useRelationshipMutation,
  type RelationshipChange,
} from '../../hooks/useFriends';
import {toApiError} from '../../services/apiError';
import type {UserSummary} from '../../types/api';
import {getFirstName} from '../../utils/friends';
import {askConfirmation, showToast} from '../shared';

/** Changes the relationship to `user`: confirms where needed, and reports the outcome. */
export function useRelationshipActions(user: UserSummary) {
  const {t} = useTranslation();
  const {mutateAsync, isPending, variables} = useRelationshipMutation();
  const name = getFirstName(user);

  /** Resolves to true if the change was made. */
  async function changeRelationship(
    change: RelationshipChange,
  ): Promise<boolean> {
    if (change === 'remove' || change === 'block') {
      const isConfirmed = await askConfirmation({
        title: t(`friends.confirm.${change}.title`, {name}),
        message: t(`friends.confirm.${change}.message`),
        confirmLabel: t(`friends.confirm.${change}.action`),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
    }
    try {
      await mutateAsync({change, user});
    } catch (error) {
      const {isConnectionError, message} = toApiError(error);
      showToast({
        message: isConnectionError ? t('social.needsConnection') : message,
      });
      return false;
    }
    showToast({message: t(`friends.done.${change}`, {name})});
    return true;
  }

  // A list recycles its rows, so the running change may be another user's.
  const pendingChange =
    isPending && variables.user.id === user.id ? variables.change : null;
  return {changeRelationship, pendingChange};
}
