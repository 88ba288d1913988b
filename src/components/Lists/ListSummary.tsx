import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {spacing, useIsLargeText} from '../../theme';
import type {InvitationAnswer, PlaceList} from '../../types/lists';
import {getFirstName} from '../../utils/friends';
import {canEditItems, getActiveUsers} from '../../utils/lists';
import {getPlacePosition} from '../../utils/mapPins';
import {
  AppText,
  AvatarStrip,
  Button,
  Card,
  joinDetails,
  Touchable,
} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';
import {InvitationButtons} from './InvitationButtons';
import {InviteFriendsSheet} from './InviteFriendsSheet';
import {MembersSheet} from './MembersSheet';
import {openListSheet} from './openListSheet';
import {useShareList} from './ShareLinkSheet';

function describePeople(list: PlaceList, userId: string, t: TFunction): string {
  if (!canEditItems(list)) {
    return t('lists.byOwner', {name: list.owner.display_name});
  }
  const others = getActiveUsers(list).filter(({id}) => id !== userId);
  const [second, third] = others.map(getFirstName);
  const names = {first: t('lists.people.you'), second, third};
  switch (others.length) {
    case 0:
      return t(`lists.visibility.${list.visibility}.label`);
    case 1:
      return t('lists.people.two', names);
    case 2:
      return t('lists.people.three', names);
    default:
      return t('lists.people.many', {...names, count: others.length - 1});
  }
}

/** The top of List detail: name, people and actions. */
export function ListSummary({list}: {list: PlaceList}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const isLargeText = useIsLargeText();
  const invitedCount = list.members.filter(
    ({status}) => status === 'invited',
  ).length;

  function goBackOnDecline(answer: InvitationAnswer) {
    if (answer === 'decline') {
      navigation.goBack();
    }
  }

  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="detailTitle">
        {list.name}
      </AppText>
      {!!list.description && <AppText>{list.description}</AppText>}
      <Touchable
        role={canEditItems(list) ? 'button' : 'none'}
        hitSlop={{top: spacing.md, bottom: spacing.sm}}
        onPress={
          canEditItems(list)
            ? () => openListSheet(list.id, MembersSheet)
            : undefined
        }
        style={styles.people}>
        {!isLargeText && (
          <View aria-hidden>
            <AvatarStrip
              names={getActiveUsers(list).map(user => user.display_name)}
            />
          </View>
        )}
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.byline}>
          {joinDetails(
            describePeople(list, userId, t),
            list.items.length > 0
              ? t('lists.placeCount', {count: list.items.length})
              : null,
            list.role === 'owner' && invitedCount > 0
              ? t('lists.people.invited', {count: invitedCount})
              : null,
          )}
        </AppText>
      </Touchable>
      {list.role === 'invitee' ? (
        <Card style={styles.invitation}>
          <AppText>
            {t('lists.detail.invitation', {name: getFirstName(list.owner)})}
          </AppText>
          <InvitationButtons list={list} onAnswer={goBackOnDecline} />
        </Card>
      ) : (
        <SyncMarker entityId={list.id} />
      )}
      <ListActions list={list} />
    </View>
  );
}

function ListActions({list}: {list: PlaceList}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shareList = useShareList();
  const isOwner = list.role === 'owner';

  return (
    <View style={styles.actions}>
      {isOwner && (
        <Button
          label={t('lists.detail.invite')}
          icon="account-plus-outline"
          size="small"
          style={styles.action}
          onPress={() => openListSheet(list.id, InviteFriendsSheet)}
        />
      )}
      {(isOwner || list.share_url !== null) && (
        <Button
          label={t('lists.detail.shareLink')}
          icon="share-variant-outline"
          variant="surface"
          size="small"
          style={styles.action}
          onPress={() => shareList(list)}
        />
      )}
      {list.items.some(({place}) => getPlacePosition(place)) && (
        <Button
          label={t('lists.detail.map')}
          icon="map-outline"
          variant="surface"
          size="small"
          style={styles.action}
          onPress={() => navigation.navigate('ListMap', {listId: list.id})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.md,
  },
  people: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  byline: {flex: 1},
  invitation: {gap: spacing.sm},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  // Lets all three actions share one line on a 320-point screen.
  action: {paddingHorizontal: 10},
});
