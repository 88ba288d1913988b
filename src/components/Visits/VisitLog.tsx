import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import type {Place, SavedPlace, Visit} from '../../types/models';
import {formatCalendarDate, parseCalendarDate} from '../../utils/calendarDate';
import {OwnRating} from '../SavedPlaces/OwnRating';
import {AppText, Button, Card, Section} from '../shared';
import {openVisitSheet} from './VisitSheet';

const PAGE_SIZE = 10;

/** A place's visits, newest first. Each opens for editing. */
export function VisitLog({
  savedPlace: {place, visits},
}: {
  savedPlace: SavedPlace;
}) {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (visits.length === 0) {
    return null;
  }
  return (
    <Section label={t('savedPlaces.visitCount', {count: visits.length})}>
      {visits.slice(0, visibleCount).map(visit => (
        <VisitCard key={visit.id} place={place} visit={visit} />
      ))}
      {visits.length > visibleCount && (
        <Button
          label={t('visits.showEarlier')}
          variant="text"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

function VisitCard({place, visit}: {place: Place; visit: Visit}) {
  const {t} = useTranslation();
  const date = parseCalendarDate(visit.visited_on);
  const isThisYear = date.getFullYear() === new Date().getFullYear();

  return (
    <Card
      accessibilityHint={t('visits.edit')}
      onPress={() => openVisitSheet(place, visit)}
      style={styles.card}>
      <View
        role="img"
        aria-label={formatCalendarDate(visit.visited_on)}
        style={styles.date}>
        <AppText variant="sectionLabel" color="primary">
          {date.toLocaleDateString(undefined, {month: 'short'})}
        </AppText>
        <AppText variant="heading">{date.getDate()}</AppText>
        {!isThisYear && (
          <AppText variant="caption" color="textSecondary">
            {date.getFullYear()}
          </AppText>
        )}
      </View>
      <AppText
        color={visit.note ? 'text' : 'textSecondary'}
        style={styles.note}>
        {visit.note ?? t('visits.noNote')}
      </AppText>
      <OwnRating rating={visit.rating} scale={visit.rating_scale} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  date: {minWidth: 44, alignItems: 'center'},
  note: {flex: 1},
});
