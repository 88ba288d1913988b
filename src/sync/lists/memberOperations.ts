import {
  acceptListInvitation,
  declineListInvitation,
  inviteListMembers,
  removeListMember,
} from '../../services/lists';
import type {UserSummary} from '../../types/api';
import type {InvitationAnswer, ListMember, PlaceList} from '../../types/lists';
import type {OperationDefinition} from '../definitions';
import {
  removeList,
  editList,
  mergeList,
  mergeNewList,
  type ListReference,
} from './listsSnapshot';

export const inviteOperation: OperationDefinition<
  {list: ListReference; users: UserSummary[]},
  PlaceList
> = {
  type: 'list.invite',
  getEntityIds: ({list}) => [list.id],
  apply: (editor, {list, users}) =>
    editList(editor, list.id, ({members}) => {
      const invitations = users
        .filter(({id}) => !members.some(({user}) => user.id === id))
        .map((user): ListMember => ({user, status: 'invited'}));
      return {members: [...members, ...invitations]};
    }),
  send: (api, {list, users}, context) =>
    inviteListMembers(
      api,
      list.id,
      users.map(({id}) => id),
      context,
    ),
  merge: mergeList,
  describe: ({list, users}, t) => ({
    title: list.name,
    action: t('lists.operations.invite', {
      names: users.map(user => user.display_name).join(', '),
    }),
  }),
};

export const removeMemberOperation: OperationDefinition<
  {list: ListReference; user: UserSummary},
  undefined
> = {
  type: 'list.removeMember',
  getEntityIds: ({list}) => [list.id],
  apply: (editor, {list, user}) =>
    editList(editor, list.id, ({members}) => ({
      members: members.filter(member => member.user.id !== user.id),
    })),
  send: (api, {list, user}, context) =>
    removeListMember(api, list.id, user.id, context),
  describe: ({list, user}, t) => ({
    title: list.name,
    action: t('lists.operations.removeMember', {name: user.display_name}),
  }),
};

export const leaveListOperation: OperationDefinition<
  {list: ListReference; userId: string},
  undefined
> = {
  type: 'list.leave',
  getEntityIds: ({list}) => [list.id],
  apply: (editor, {list}) => removeList(editor, list.id),
  send: (api, {list, userId}, context) =>
    removeListMember(api, list.id, userId, context),
  describe: ({list}, t) => ({
    title: list.name,
    action: t('lists.operations.leave'),
  }),
};

export interface AnswerPayload {
  list: ListReference;
  answer: InvitationAnswer;
}

export const answerInvitationOperation: OperationDefinition<
  AnswerPayload,
  PlaceList | undefined
> = {
  type: 'list.answerInvitation',
  getEntityIds: ({list}) => [list.id],
  // The device has no copy of the list until the server accepts the answer.
  apply: () => {},
  send: (api, {list, answer}, context) =>
    answer === 'accept'
      ? acceptListInvitation(api, list.id, context)
      : declineListInvitation(api, list.id, context),
  merge: mergeNewList,
  describe: ({list, answer}, t) => ({
    title: list.name,
    action: t(`lists.operations.${answer}`),
  }),
};

export const memberOperations = [
  inviteOperation,
  removeMemberOperation,
  leaveListOperation,
  answerInvitationOperation,
];
