import {useTranslation} from 'react-i18next';
import {navigationRef} from '../../navigation/navigationRef';
import type {Place} from '../../types/models';
import {SaveButton} from '../SavePlace/SaveButton';
import {PlaceCard, Sheet, useCloseSheet} from '../shared';

interface AreaResultsSheetProps {
  title: string;
  places: Place[];
}

/** The results of "Search this area" as rows, which a screen reader can reach, unlike pins. */
export function AreaResultsSheet({title, places}: AreaResultsSheetProps) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();

  return (
    <Sheet title={title} subtitle={t('map.resultsSubtitle')} isFullBleed>
      {places.map(place => (
        <PlaceCard
          key={place.id}
          variant="row"
          place={place}
          detail={place.address || place.city}
          action={<SaveButton place={place} />}
          onPress={() => {
            closeSheet();
            navigationRef.navigate('PlaceDetail', {placeId: place.id});
          }}
        />
      ))}
    </Sheet>
  );
}
