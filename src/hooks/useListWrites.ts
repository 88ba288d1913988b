import {useMemo} from 'react';
import {v4 as createUuid} from 'uuid';

import {i18n} from '../i18n';
import {ApiError} from '../services/apiError';
import {getChangedFields} from '../sync/changedFields';
import {createWrite, type Write} from '../sync/definitions';
import {
  addItemOperation,
  moveItemOperation,
  removeItemOperation,
} from '../sync/lists/itemOperations';
import {
  createListOperation,
  deleteListOperation,
  editListOperation,
  type ListFields,
} from '../sync/lists/listOperations';
import {
  listsSnapshot,
  toListReference,
  type ListReference,
} from '../sync/lists/listsSnapshot';
import {
  answerInvitationOperation,
  inviteOperation,
  leaveListOperation,
  removeMemberOperation,
} from '../sync/lists/memberOperations';
import type {UserSummary} from '../types/api';
import type {InvitationAnswer, PlaceList} from '../types/lists';
import type {Place} from '../types/models';
import {MAX_LIST_COUNT} from '../utils/lists';
import {useCurrentUser, useSyncEngine} from './useAuth';

interface NewListInput extends ListFields {
  places?: Place[];
  invitees?: UserSummary[];
}

function toUserSummary({
  id,
  handle,
  display_name,
  avatar_url,
}: Omit<UserSummary, 'handle'> & {handle: string | null}): UserSummary {
  return {id, handle: handle ?? '', display_name, avatar_url};
}

function createAdditionWrite(
  list: ListReference,
  place: Place,
  userId: string,
): Write {
  return createWrite(addItemOperation, {
    list: toListReference(list),
    place,
    userId,
  });
}

function createMoveWrite(
  list: ListReference,
  place: Place,
  predecessorIds: string[],
): Write {
  return createWrite(moveItemOperation, {
    list: toListReference(list),
    place,
    predecessorIds,
  });
}

function createInvitationWrite(
  list: ListReference,
  users: UserSummary[],
): Write {
  return createWrite(inviteOperation, {
    list: toListReference(list),
    users: users.map(toUserSummary),
  });
}

/** Each function resolves once the change is on the device, and rejects only if the storage fails. */
export function useListWrites() {
  const engine = useSyncEngine();
  const user = useCurrentUser();

  return useMemo(
    () => ({
      /** Resolves with the new list's id. Also rejects at the limit, which includes Smart Lists. */
      async createList({
        places = [],
        invitees = [],
        ...fields
      }: NewListInput): Promise<string> {
        const lists = [...engine.derived.getItems(listsSnapshot).values()];
        if (
          lists.filter(({role}) => role === 'owner').length >= MAX_LIST_COUNT
        ) {
          const message = i18n.t('lists.listLimit', {limit: MAX_LIST_COUNT});
          throw new ApiError('list_limit_reached', message);
        }
        const list = {id: createUuid(), name: fields.name};
        await engine.enqueue(
          createWrite(createListOperation, {
            id: list.id,
            fields,
            owner: toUserSummary(user),
          }),
          ...places.map(place => createAdditionWrite(list, place, user.id)),
          ...(invitees.length > 0
            ? [createInvitationWrite(list, invitees)]
            : []),
        );
        return list.id;
      },

      async editList(list: PlaceList, fields: Partial<ListFields>) {
        const changes = getChangedFields<ListFields>(
          {...list, smart_rules: list.smart_rules ?? undefined},
          fields,
        );
        if (Object.keys(changes).length > 0) {
          await engine.enqueue(
            createWrite(editListOperation, {
              list: toListReference(list),
              changes,
            }),
          );
        }
      },

      deleteList: (list: ListReference) =>
        engine.enqueue(
          createWrite(deleteListOperation, {list: toListReference(list)}),
        ),

      addItem: (list: ListReference, place: Place) =>
        engine.enqueue(createAdditionWrite(list, place, user.id)),

      removeItem: (list: ListReference, place: Place) =>
        engine.enqueue(
          createWrite(removeItemOperation, {
            list: toListReference(list),
            place,
          }),
        ),

      moveItem: (list: ListReference, place: Place, predecessorIds: string[]) =>
        engine.enqueue(createMoveWrite(list, place, predecessorIds)),

      /** Undoes a removal. Delaying the removal instead would hold back the list's later writes. */
      restoreItem: (
        list: ListReference,
        place: Place,
        predecessorIds: string[],
      ) =>
        engine.enqueue(
          createAdditionWrite(list, place, user.id),
          createMoveWrite(list, place, predecessorIds),
        ),

      inviteFriends: (list: ListReference, friends: UserSummary[]) =>
        engine.enqueue(createInvitationWrite(list, friends)),

      removeMember: (list: ListReference, member: UserSummary) =>
        engine.enqueue(
          createWrite(removeMemberOperation, {
            list: toListReference(list),
            user: member,
          }),
        ),

      leaveList: (list: ListReference) =>
        engine.enqueue(
          createWrite(leaveListOperation, {
            list: toListReference(list),
            userId: user.id,
          }),
        ),

      answerInvitation: (list: ListReference, answer: InvitationAnswer) =>
        engine.enqueue(
          createWrite(answerInvitationOperation, {
            list: toListReference(list),
            answer,
          }),
        ),
    }),
    [engine, user],
  );
}
