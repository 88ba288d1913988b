import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import type {Place, SavedPlace} from '../../types/models';
import {AddToListButton} from '../Lists/AddToListSheet';
import {openSaveSheet} from '../SavePlace/SavePlaceSheet';
import {Button} from '../shared';
import {openVisitSheet} from '../Visits/VisitSheet';

interface PlaceActionsProps {
  place: Place;
  savedPlace?: SavedPlace;
}

export function PlaceActions({place, savedPlace}: PlaceActionsProps) {
  const {t} = useTranslation();

  return (
    <View style={styles.actions}>
      {savedPlace ? (
        <Button
          label={t('visits.log')}
          icon="plus"
          size="medium"
          onPress={() => openVisitSheet(place)}
          style={styles.action}
        />
      ) : (
        <Button
          label={t('common.save')}
          icon="bookmark-plus-outline"
          size="medium"
          onPress={() => openSaveSheet(place)}
          style={styles.action}
        />
      )}
      <View style={styles.secondaryActions}>
        <View style={styles.action}>
          <AddToListButton place={place} />
        </View>
        {savedPlace ? (
          <Button
            label={t('common.edit')}
            variant="secondary"
            size="medium"
            onPress={() => openSaveSheet(place)}
            style={styles.action}
          />
        ) : (
          <Button
            label={t('placeDetail.beenHere')}
            variant="secondary"
            size="medium"
            onPress={() => openSaveSheet(place, {status: 'visited'})}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  // On a narrow screen, these move to the next line together.
  secondaryActions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  action: {flexGrow: 1},
});
