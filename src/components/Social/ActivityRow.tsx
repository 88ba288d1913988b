import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {createStyles, spacing} from '../../theme';
import type {ActivityResponse} from '../../types/api';
import {getFirstName} from '../../utils/friends';
import {FriendPlaceCard} from '../Friends/FriendPlaceCard';
import type {SaveFromFriend} from '../Friends/useSaveFromFriend';
import {ListCard} from '../Lists/ListCard';
import {Avatar, Touchable} from '../shared';
import {EmphasizedText} from './EmphasizedText';
import {RelativeTime} from './RelativeTime';

interface ActivityRowProps {
  entry: ActivityResponse;
  onSave: SaveFromFriend;
}

export function ActivityRow({entry, onSave}: ActivityRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {actor, place, list} = entry;
  const verb =
    entry.type === 'saved' ? (entry.status ?? 'wishlist') : entry.type;

  return (
    <View style={styles.row}>
      <Touchable
        hitSlop={spacing.sm}
        onPress={() => navigation.navigate('FriendProfile', {userId: actor.id})}
        style={styles.heading}>
        <Avatar name={actor.display_name} size={28} />
        <EmphasizedText
          i18nKey={`social.entry.${verb}`}
          values={{name: getFirstName(actor)}}
          style={styles.sentence}
        />
        <RelativeTime timestamp={entry.created_at} />
      </Touchable>
      {list && <ListCard preview={list} />}
      {place && (
        <FriendPlaceCard
          place={place}
          rating={entry.rating}
          scale={entry.rating_scale}
          onSave={() => onSave(place, actor)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  sentence: {flex: 1},
}));
