import {useTranslation} from 'react-i18next';
import {useCustomPlace} from '../../hooks/useCustomPlaces';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import type {Place} from '../../types/models';
import {getPhoneUrl, getWebsiteUrl} from '../../utils/placeLinks';
import {openEditPlaceSheet} from '../CustomPlace/CustomPlaceSheet';
import {Chip, ChipGroup} from '../shared';

/** Website and Call where the source has them, and Edit details for the place's creator. */
export function PlaceLinks({place}: {place: Place}) {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const isCreator = useCustomPlace(place.id) !== undefined;
  const websiteUrl = getWebsiteUrl(place.website);
  const phoneUrl = getPhoneUrl(place.phone);

  if (!websiteUrl && !phoneUrl && !isCreator) {
    return null;
  }
  return (
    <ChipGroup>
      {websiteUrl && (
        <Chip
          label={t('map.website')}
          icon="web"
          onPress={() => openUrl(websiteUrl)}
        />
      )}
      {phoneUrl && (
        <Chip
          label={t('map.call')}
          icon="phone-outline"
          onPress={() => openUrl(phoneUrl)}
        />
      )}
      {isCreator && (
        <Chip
          label={t('customPlace.editTitle')}
          icon="pencil-outline"
          onPress={() => openEditPlaceSheet(place)}
        />
      )}
    </ChipGroup>
  );
}
