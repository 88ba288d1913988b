import {navigationRef} from '../../navigation/navigationRef';
import type {NotificationResponse} from '../../types/api';

/** Pushes the screen that a notification is about onto the active tab. */
export function openNotificationTarget({
  type,
  ref_id,
}: Pick<NotificationResponse, 'type' | 'ref_id'>): void {
  switch (type) {
    case 'friend_request':
    case 'friend_accepted':
      navigationRef.navigate('FriendProfile', {userId: ref_id});
      break;
    case 'list_invite':
      navigationRef.navigate('ListDetail', {listId: ref_id});
      break;
    case 'nearby':
    case 'review_reminder':
      navigationRef.navigate('PlaceDetail', {placeId: ref_id});
      break;
  }
}
