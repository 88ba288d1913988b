import {deleteVisit, logVisit, updateVisit} from '../../services/savedPlaces';
import type {Place, SavedPlace, Visit} from '../../types/models';
import {formatCalendarDate} from '../../utils/calendarDate';
import {getCurrentRating, sortVisits} from '../../utils/ratings';
import {createWrite, type OperationDefinition} from '../definitions';
import {replacedTextsSnapshot} from '../replacedTexts/replacedTexts';
import {getSavePrerequisites} from './savedPlaceOperations';
import {editSavedPlace, mergeSavedPlace} from './savedPlacesSnapshot';

export type VisitInput = Pick<
  Visit,
  'visited_on' | 'rating' | 'rating_scale' | 'note'
>;

interface VisitPayload {
  place: Place;
  /** The visit as the user saw or entered it. */
  visit: VisitInput & Pick<Visit, 'id'>;
}

function getVisitFields(visits: Visit[]): Partial<SavedPlace> {
  return {visits: sortVisits(visits), ...getCurrentRating(visits)};
}

export const logVisitOperation: OperationDefinition<VisitPayload, SavedPlace> =
  {
    type: 'visit.log',
    getEntityIds: ({place}) => [place.id],
    apply: (editor, {place, visit}, updatedAt) =>
      editSavedPlace(editor, place.id, ({visits}) => {
        if (visits.some(({id}) => id === visit.id)) {
          return {};
        }
        const timestamps = {created_at: updatedAt, updated_at: updatedAt};
        return {
          status: 'visited',
          ...getVisitFields([{...visit, ...timestamps}, ...visits]),
        };
      }),
    send: (api, {place, visit}, context) =>
      logVisit(api, {...visit, place_id: place.id}, context),
    merge: mergeSavedPlace,
    describe: ({place, visit}, t) => ({
      title: place.name,
      action: t('sync.actions.logVisit', {
        date: formatCalendarDate(visit.visited_on),
      }),
      texts: [visit.note],
    }),
    getPrerequisites: getSavePrerequisites,
  };

export const editVisitOperation: OperationDefinition<
  VisitPayload & {changes: Partial<VisitInput>},
  SavedPlace
> = {
  type: 'visit.edit',
  getEntityIds: ({place}) => [place.id],
  apply: (editor, {place, visit, changes}, updatedAt) =>
    editSavedPlace(editor, place.id, ({visits}) =>
      getVisitFields(
        visits.map(current =>
          current.id === visit.id
            ? {...current, ...changes, updated_at: updatedAt}
            : current,
        ),
      ),
    ),
  send: (api, {visit, changes}, context) =>
    updateVisit(
      api,
      visit.id,
      {...changes, base_texts: {note: visit.note}},
      context,
    ),
  merge: mergeSavedPlace,
  invalidates: [replacedTextsSnapshot],
  describe: ({place, visit, changes}, t) => ({
    title: place.name,
    action: t('sync.actions.editVisit', {
      date: formatCalendarDate(changes.visited_on ?? visit.visited_on),
    }),
    texts: [changes.note],
  }),
  getPrerequisites: ({place, visit}, errorCode) =>
    errorCode === 'visit_not_found'
      ? [
          ...getSavePrerequisites({place}, errorCode),
          createWrite(logVisitOperation, {place, visit}),
        ]
      : [],
};

export const deleteVisitOperation: OperationDefinition<
  VisitPayload,
  SavedPlace | undefined
> = {
  type: 'visit.delete',
  getEntityIds: ({place}) => [place.id],
  apply: (editor, {place, visit}) =>
    editSavedPlace(editor, place.id, ({visits}) =>
      getVisitFields(visits.filter(({id}) => id !== visit.id)),
    ),
  send: (api, {visit}, context) => deleteVisit(api, visit.id, context),
  merge: mergeSavedPlace,
  invalidates: [replacedTextsSnapshot],
  describe: ({place, visit}, t) => ({
    title: place.name,
    action: t('sync.actions.deleteVisit', {
      date: formatCalendarDate(visit.visited_on),
    }),
  }),
};

export const visitOperations = [
  logVisitOperation,
  editVisitOperation,
  deleteVisitOperation,
];
