import type {
  SavedPlaceCreate,
  SavedPlacePatch,
  VisitCreate,
  VisitPatch,
} from '../../src/types/api';
import type {SavedPlace, Visit} from '../../src/types/models';
import {getCurrentRating, sortVisits} from '../../src/utils/ratings';
import {createSavedPlace, createVisit} from '../factories';
import {createErrorResponse, createSnapshotResponse} from './http';
import type {InMemoryServer} from './InMemoryServer';
import {getPlace} from './placeRoutes';

function omitBaseTexts<Patch extends SavedPlacePatch | VisitPatch>(
  patch: Patch,
): Patch {
  const fields = {...patch};
  delete fields.base_texts;
  return fields;
}

export function registerSavedPlaceRoutes(server: InMemoryServer): void {
  const {savedPlaces} = server;

  function storeSavedPlace(savedPlace: SavedPlace): SavedPlace {
    savedPlaces.set(savedPlace.place.id, savedPlace);
    return savedPlace;
  }

  function storeVisits(savedPlace: SavedPlace, visits: Visit[]): SavedPlace {
    return storeSavedPlace({
      ...savedPlace,
      ...getCurrentRating(visits),
      visits: sortVisits(visits),
    });
  }

  function getSavedPlace(placeId: string): SavedPlace {
    const savedPlace = savedPlaces.get(placeId);
    if (!savedPlace) {
      const message = 'This place isn’t in your saved places.';
      throw createErrorResponse(404, 'saved_place_not_found', message);
    }
    return savedPlace;
  }

  function getSavedPlaceOfVisit(visitId: string): SavedPlace {
    const savedPlace = [...savedPlaces.values()].find(({visits}) =>
      visits.some(({id}) => id === visitId),
    );
    if (!savedPlace) {
      const message = 'This visit no longer exists.';
      throw createErrorResponse(404, 'visit_not_found', message);
    }
    return savedPlace;
  }

  server.on('GET /saved-places', request =>
    createSnapshotResponse(request, savedPlaces.values()),
  );

  server.on<SavedPlaceCreate>('POST /saved-places', ({body}) => {
    const {place_id: placeId, ...fields} = body;
    const place = getPlace(server, placeId);
    const createdAt = body.updated_at ?? new Date().toISOString();
    return (
      savedPlaces.get(placeId) ??
      storeSavedPlace(
        createSavedPlace({place, ...fields, created_at: createdAt}),
      )
    );
  });

  server.on<SavedPlacePatch>(
    'PATCH /saved-places/{place_id}',
    ({params, body}) =>
      storeSavedPlace({
        ...getSavedPlace(params.place_id),
        ...omitBaseTexts(body),
      }),
  );

  server.on('DELETE /saved-places/{place_id}', ({params}) => {
    savedPlaces.delete(getSavedPlace(params.place_id).place.id);
  });

  server.on<VisitCreate>('POST /visits', ({body}) => {
    const {place_id: placeId, ...fields} = body;
    const savedPlace = getSavedPlace(placeId);
    const createdAt = body.updated_at ?? new Date().toISOString();
    return storeVisits({...savedPlace, status: 'visited'}, [
      createVisit({...fields, created_at: createdAt}),
      ...savedPlace.visits,
    ]);
  });

  server.on<VisitPatch>('PATCH /visits/{visit_id}', ({params, body}) => {
    const savedPlace = getSavedPlaceOfVisit(params.visit_id);
    return storeVisits(
      savedPlace,
      savedPlace.visits.map(visit =>
        visit.id === params.visit_id
          ? {...visit, ...omitBaseTexts(body)}
          : visit,
      ),
    );
  });

  server.on('DELETE /visits/{visit_id}', ({params}) => {
    const savedPlace = getSavedPlaceOfVisit(params.visit_id);
    return storeVisits(
      savedPlace,
      savedPlace.visits.filter(({id}) => id !== params.visit_id),
    );
  });
}
