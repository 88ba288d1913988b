import type {ReplacedTextResponse} from '../../src/types/api';
import {createSnapshotResponse} from './http';
import type {InMemoryServer} from './InMemoryServer';

/** Call again with `replacedTexts` to give the server some. */
export function registerReplacedTextRoutes(
  server: InMemoryServer,
  replacedTexts: ReplacedTextResponse[] = [],
): void {
  const rows = new Map(replacedTexts.map(row => [row.id, row]));
  server.on('GET /replaced-texts', request =>
    createSnapshotResponse(request, rows.values()),
  );
  server.on('DELETE /replaced-texts/{id}', ({params}) => {
    rows.delete(params.id);
  });
}
