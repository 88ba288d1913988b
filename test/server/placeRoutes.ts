import type {Place} from '../../src/types/models';
import {foldText} from '../../src/utils/textFilter';
import {createErrorResponse} from './http';
import type {InMemoryServer} from './InMemoryServer';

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
}
