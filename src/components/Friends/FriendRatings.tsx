import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFriendRatings} from '../../hooks/useFriendActivity';
import {spacing} from '../../theme';
import type {FriendRating} from '../../types/api';
import {formatCalendarDate} from '../../utils/calendarDate';
import {
  AppText,
  Avatar,
  Button,
  ListRow,
  RatingBadge,
  Section,
  SkeletonList,
} from '../shared';

const COLLAPSED_ROW_COUNT = 5;

/** The section of Place Detail. It also lists the friends who have only saved the place. */
export function FriendRatings({placeId}: {placeId: string}) {
  const {t} = useTranslation();
  const {data: ratings, error, refetch} = useFriendRatings(placeId);
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t('friends.ratings.title');

  if (!ratings) {
    return error ? (
      <Section
        label={label}
        action={{label: t('common.retry'), onPress: () => refetch()}}>
        <AppText color="textSecondary">{t('friends.ratings.failed')}</AppText>
      </Section>
    ) : (
      <Section label={label}>
        <SkeletonList variant="row" rowCount={1} style={styles.rows} />
      </Section>
    );
  }
  const visibleRatings = isExpanded
    ? ratings
    : ratings.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section label={label}>
      {ratings.length === 0 ? (
        <AppText color="textSecondary">{t('friends.ratings.empty')}</AppText>
      ) : (
        <View style={styles.rows}>
          {visibleRatings.map((rating, index) => (
            <FriendRatingRow
              key={rating.user.id}
              rating={rating}
              hasDivider={index < visibleRatings.length - 1}
            />
          ))}
        </View>
      )}
      {visibleRatings.length < ratings.length && (
        <Button
          label={t('friends.ratings.showAll', {count: ratings.length})}
          variant="text"
          size="medium"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

function FriendRatingRow({
  rating,
  hasDivider,
}: {
  rating: FriendRating;
  hasDivider: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, status, current_rating, rating_scale, last_visited_on} = rating;

  return (
    <ListRow
      title={user.display_name}
      subtitle={
        last_visited_on
          ? t('friends.ratings.visitedOn', {
              date: formatCalendarDate(last_visited_on),
            })
          : t(`friends.ratings.${status}`)
      }
      leading={<Avatar name={user.display_name} />}
      trailing={
        current_rating !== null && rating_scale !== null ? (
          <RatingBadge rating={current_rating} scale={rating_scale} />
        ) : null
      }
      hasDivider={hasDivider}
      onPress={() => navigation.navigate('FriendProfile', {userId: user.id})}
    />
  );
}

// Cancels the section's gutter, because each ListRow has its own.
const styles = StyleSheet.create({rows: {marginHorizontal: -spacing.gutter}});
