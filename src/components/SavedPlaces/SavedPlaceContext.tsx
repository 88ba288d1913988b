import {useTranslation} from 'react-i18next';
import type {SavedPlace} from '../../types/models';
import {ContextLine} from '../shared';

/** The third line of a saved place's row: the first fact that applies. */
export function SavedPlaceContext({savedPlace}: {savedPlace: SavedPlace}) {
  const {t} = useTranslation();
  const {status, visits, source_note, note} = savedPlace;

  if (status === 'visited' && visits.length > 0) {
    return (
      <ContextLine
        icon="history"
        text={t('savedPlaces.visitCount', {count: visits.length})}
      />
    );
  }
  if (source_note) {
    return <ContextLine icon="account-voice" text={source_note} />;
  }
  return note ? <ContextLine icon="text" text={note} /> : null;
}
