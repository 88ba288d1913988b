import {useTranslation} from 'react-i18next';
import type {SavedPlace} from '../../types/models';
import {openSaveSheet} from '../SavePlace/SavePlaceSheet';
import {AppText, ContextLine, Section, Touchable} from '../shared';
import {spacing} from '../../theme';

export function PlaceNotes({savedPlace}: {savedPlace: SavedPlace}) {
  const {t} = useTranslation();
  const {place, note, source_note} = savedPlace;

  return (
    <Section label={t('placeDetail.yourNote')}>
      {note ? (
        <AppText selectable>{note}</AppText>
      ) : (
        <Touchable hitSlop={spacing.md} onPress={() => openSaveSheet(place)}>
          <AppText color="textSecondary">{t('placeDetail.addNote')}</AppText>
        </Touchable>
      )}
      {!!source_note && (
        <ContextLine
          icon="account-voice"
          text={t('placeDetail.recommendedBy', {source: source_note})}
          numberOfLines={0}
        />
      )}
    </Section>
  );
}
