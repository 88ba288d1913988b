import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, useIsLargeText} from '../../theme';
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
  const isLargeText = useIsLargeText();
  const date = parseCalendarDate(visit.visited_on);
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  const rating = <OwnRating rating={visit.rating} scale={visit.rating_scale} />;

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
          {/* The day and year below are Gregorian, whatever the locale's calendar. */}
          {date.toLocaleDateString(undefined, {
            month: 'short',
            calendar: 'gregory',
          })}
        </AppText>
        <AppText variant="heading">{date.getDate()}</AppText>
        {!isThisYear && (
          <AppText variant="caption" color="textSecondary">
            {date.getFullYear()}
          </AppText>
        )}
      </View>
      <View style={styles.lines}>
        {isLargeText && rating}
        <AppText color={visit.note ? 'text' : 'textSecondary'}>
          {visit.note ?? t('visits.noNote')}
        </AppText>
      </View>
      {!isLargeText && rating}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  date: {minWidth: 44, alignItems: 'center'},
  lines: {flex: 1},
});
