import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFriendContext} from '../../hooks/useFriendActivity';
import {getFirstName} from '../../utils/friends';
import {toTenPoint} from '../../utils/ratings';
import {ContextLine, getRatingTone} from '../shared';

interface FriendContextLineProps {
  placeId: string;
  /** Shown instead while there is no context. */
  children?: ReactNode;
}

/** "Maya rated it 8" or "3 friends have been". Loads after its row, and never delays it. */
export function FriendContextLine({placeId, children}: FriendContextLineProps) {
  const {t} = useTranslation();
  const context = useFriendContext(placeId);

  if (context === null) {
    return children;
  }
  const {visited_count, wishlist_count, top_rating} = context;
  const {user, current_rating, rating_scale} = top_rating;
  const name = getFirstName(user);

  if (visited_count <= 1 && current_rating !== null && rating_scale !== null) {
    const text = t(`friends.context.${rating_scale}`, {
      name,
      count: current_rating,
    });
    const tone = getRatingTone(toTenPoint(current_rating, rating_scale));
    return <ContextLine icon="star" tone={tone} text={text} />;
  }
  const status = visited_count > 0 ? 'visited' : 'wishlist';
  return (
    <ContextLine
      icon="account-multiple"
      tone={status === 'visited' ? 'primary' : 'wishlist'}
      text={t(`friends.context.${status}`, {
        name,
        count: visited_count || wishlist_count,
      })}
    />
  );
}
