import {useTranslation} from 'react-i18next';
import {useSavedPlace} from '../../hooks/useSavedPlaces';
import type {Place} from '../../types/models';
import {Badge, Button} from '../shared';
import {openSaveSheet} from './SavePlaceSheet';

interface SaveButtonProps {
  place: Place;
  /** Defaults to opening the Save sheet. */
  onPress?: () => void;
}

/** A row's Save button, or the place's status once it is saved. */
export function SaveButton({place, onPress}: SaveButtonProps) {
  const {t} = useTranslation();
  const status = useSavedPlace(place.id)?.status;

  if (status === 'wishlist') {
    return (
      <Badge
        label={t('savePlace.badge.wishlist')}
        icon="bookmark"
        tone="wishlist"
      />
    );
  }
  if (status === 'visited') {
    return <Badge label={t('savePlace.badge.visited')} icon="check-circle" />;
  }
  return (
    <Button
      label={t('common.save')}
      aria-label={t('savePlace.saveNamed', {name: place.name})}
      icon="bookmark-plus-outline"
      variant="tinted"
      size="small"
      onPress={onPress ?? (() => openSaveSheet(place))}
    />
  );
}
