import type {
  AreaResponse,
  CityMatch,
  PlaceCreate,
  PlacePatch,
} from '../../src/types/api';
import type {Place} from '../../src/types/models';
import {isCustomPlace} from '../../src/utils/customPlaces';
import {foldText} from '../../src/utils/textFilter';
import {createPlace} from '../factories';
import {createErrorResponse, createSnapshotResponse} from './http';
import type {InMemoryServer} from './InMemoryServer';

export const HELSINKI: CityMatch = {
  name: 'Helsinki',
  country_code: 'FI',
  region: 'Finland',
  population: 658864,
  lat: 60.17,
  lng: 24.935,
};
export const LISBON: CityMatch = {
  name: 'Lisbon',
  country_code: 'PT',
  region: 'Portugal',
  population: 517802,
  lat: 38.725,
  lng: -9.15,
};

export function getPlace(server: InMemoryServer, placeId: string): Place {
  const place = server.places.get(placeId);
  if (!place) {
    throw createErrorResponse(404, 'place_not_found', 'No such place.');
  }
  return place;
}

export function registerPlaceRoutes(server: InMemoryServer): void {
  server.on('GET /places/{place_id}', ({params}) =>
    getPlace(server, params.place_id),
  );
  server.on('GET /places/search', ({params}) => ({
    items: [...server.places.values()].filter(({name}) =>
      foldText(name).includes(foldText(params.q)),
    ),
  }));
  server.on('GET /places/nearby', () => ({
    items: [...server.places.values()].filter(place => !isCustomPlace(place)),
  }));
  server.on('GET /places/area', (): AreaResponse => ({
    city: HELSINKI,
    has_places: true,
  }));
  server.on('GET /places/cities', ({params}) => ({
    items: [HELSINKI, LISBON].filter(({name}) =>
      foldText(name).startsWith(foldText(params.q)),
    ),
  }));
  server.on('GET /custom-places', request =>
    createSnapshotResponse(
      request,
      [...server.places.values()].filter(isCustomPlace),
    ),
  );
  server.on<PlaceCreate>('POST /places', ({body}) => {
    const place = createPlace({...body, provider_id: `user:${body.id}`});
    server.places.set(place.id, place);
    return place;
  });
  server.on<PlacePatch>('PATCH /places/{place_id}', ({params, body}) =>
    Object.assign(getPlace(server, params.place_id), body),
  );
}
