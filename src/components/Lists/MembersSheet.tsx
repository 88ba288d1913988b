import {useTranslation} from 'react-i18next';
import {useListWrites} from '../../hooks/useListWrites';
import type {ListMember, PlaceList} from '../../types/lists';
import {PersonRow} from '../Friends/PersonRow';
import {
  askConfirmation,
  Button,
  Sheet,
  showSaveFailure,
  useCloseSheet,
} from '../shared';
import {InviteFriendsSheet} from './InviteFriendsSheet';
import {openListSheet} from './openListSheet';

export function MembersSheet({list}: {list: PlaceList}) {
  const {t} = useTranslation();
  const {removeMember} = useListWrites();
  const closeSheet = useCloseSheet();
  const isOwner = list.role === 'owner';

  async function confirmRemoval({user, status}: ListMember) {
    const isConfirmed = await askConfirmation({
      title: t('lists.members.removeTitle', {name: user.display_name}),
      message: t(`lists.members.removeMessage.${status}`),
      confirmLabel: t('lists.item.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(list, user).catch(showSaveFailure);
    }
  }

  function openInvitations() {
    closeSheet();
    openListSheet(list.id, InviteFriendsSheet);
  }

  return (
    <Sheet
      title={t('lists.members.title')}
      subtitle={list.name}
      isFullBleed
      footer={
        isOwner && (
          <Button
            label={t('lists.invite.title')}
            icon="account-plus-outline"
            onPress={openInvitations}
          />
        )
      }>
      <PersonRow
        name={list.owner.display_name}
        subtitle={t('lists.members.owner')}
        hasDivider={false}
      />
      {list.members.map(member => (
        <PersonRow
          key={member.user.id}
          name={member.user.display_name}
          subtitle={t(`lists.members.${member.status}`)}
          hasDivider={false}
          action={
            isOwner && (
              <Button
                label={t('common.remove')}
                aria-label={t('lists.members.removeNamed', {
                  name: member.user.display_name,
                })}
                variant="secondary"
                size="small"
                onPress={() => confirmRemoval(member)}
              />
            )
          }
        />
      ))}
    </Sheet>
  );
}
