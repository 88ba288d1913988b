import type {
  ImportConfirmation,
  ImportItem,
  ImportResponse,
  ImportResult,
} from '../../src/types/api';
import {createId} from '../factories';
import type {InMemoryServer} from './InMemoryServer';

/** `items` are numbered in order. A row without a `group` is not found. */
export function createImport(
  items: Partial<ImportItem>[],
  overrides: Partial<ImportResponse> = {},
): ImportResponse {
  return {
    id: createId(),
    file_name: 'Favourites.csv',
    status: 'ready',
    message: null,
    notices: [],
    row_count: items.length,
    processed_row_count: items.length,
    confirmed_row_count: 0,
    created_at: '2025-06-15T12:00:00+00:00',
    items: items.map((item, index) => ({
      index,
      source_key: createId(),
      group: 'not_found',
      is_confirmed: false,
      place: null,
      candidates: [],
      name: item.place?.name ?? `Row ${index}`,
      address: '',
      city: '',
      lat: null,
      lng: null,
      category: 'other',
      status: 'wishlist',
      note: null,
      visits: [],
      tag_names: [],
      list_names: [],
      ...item,
    })),
    ...overrides,
  };
}

/** Any upload yields `stored`, which counts as unfinished from then on. */
export function registerImportRoutes(
  server: InMemoryServer,
  stored: ImportResponse,
  {isUploaded = false} = {},
): void {
  let isListed = isUploaded;
  server.on('GET /imports', () => ({items: isListed ? [stored] : []}));
  server.on('POST /imports', () => {
    isListed = true;
    return stored;
  });
  server.on('GET /imports/{id}', () => stored);
  server.on('DELETE /imports/{id}', () => {
    isListed = false;
  });
  server.on<ImportConfirmation>('POST /imports/{id}/confirm', ({body}) => {
    for (const {index} of body.rows) {
      stored.items[index].is_confirmed = true;
    }
    stored.confirmed_row_count += body.rows.length;
    return {
      saved_place_count: body.rows.length,
      visit_count: 0,
      list_count: 1,
      tag_count: 0,
      remaining_row_count: stored.row_count - stored.confirmed_row_count,
      notices: [],
    } satisfies ImportResult;
  });
}
