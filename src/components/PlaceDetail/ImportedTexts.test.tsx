import {screen, waitFor} from '@testing-library/react-native';
import {pressControl} from '../../../test/actions';
import {createId, createSavedPlace} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server';
import {registerReplacedTextRoutes} from '../../../test/server/replacedTextRoutes';

const TEXT = 'and the dessert came last.';

async function openPlaceWithImportedText() {
  const savedPlace = createSavedPlace();
  const server = new InMemoryServer({savedPlaces: [savedPlace]});
  registerReplacedTextRoutes(server, [
    {
      id: createId(),
      place_id: savedPlace.place.id,
      visit_id: null,
      field: 'imported_text',
      text: TEXT,
    },
  ]);
  await renderApp({server});
  await pressControl(savedPlace.place.name);
  await screen.findByText(TEXT);
  return server;
}

it('shows imported text without reporting a conflict', async () => {
  await openPlaceWithImportedText();

  expect(screen.queryByText(/Two versions|needs your attention/)).toBeNull();
});

it('deletes imported text after asking', async () => {
  const server = await openPlaceWithImportedText();

  await pressControl('Delete');
  await pressControl('Delete text');

  await waitFor(() =>
    expect(server.getRequests('DELETE /replaced-texts/{id}')).toHaveLength(1),
  );
});
