import {screen} from '@testing-library/react-native';
import {enterText, pressControl} from '../../../test/actions';
import {createItems, createList} from '../../../test/listFactories';
import {renderListDetail, renderLists} from '../../../test/renderLists';
import {InMemoryServer} from '../../../test/server';
import {renderApp} from '../../../test/renderApp';

async function submitNewList(name) {
  await pressControl('New list');
  await enterText('Name', name);
  await pressControl('Create list');
}

it('separates the user’s lists from those shared with them', async () => {
  await renderLists([
    createList({items: createItems('A', 'B')}),
    createList({name: 'Lunches', role: 'collaborator'}),
  ]);

  const texts = screen.getAllByText(
    /^(Yours|Shared with you|Private ·.*|By .*)$/,
  );

  expect(texts.map(text => text.props.children)).toEqual([
    'Yours',
    'Private · 2 places',
    'Shared with you',
    'By Maya · No places yet',
  ]);
});

it('offers Retry when the lists have never loaded', async () => {
  const server = new InMemoryServer();
  server.refuseNext('GET /lists', 503, 'unavailable', 'Down for a moment.');
  await renderApp({server});
  await pressControl('Lists');
  expect(await screen.findByText('Down for a moment.')).toBeVisible();

  await pressControl('Retry');

  expect(await screen.findByText('Make your first list')).toBeVisible();
});

it('creates a list with the chosen visibility and opens it', async () => {
  const {lists} = await renderLists([]);

  await pressControl('New list');
  await enterText('Name', ' Lisbon ');
  await pressControl(/All your friends can see it/, 'radio');
  await pressControl('Create list');

  expect(await screen.findByRole('heading', {name: 'Lisbon'})).toBeVisible();
  expect([...lists.values()]).toMatchObject([
    {name: 'Lisbon', description: null, visibility: 'friends'},
  ]);
});

it.each([
  ['  ', 'Give your list a name.'],
  ['x'.repeat(61), 'Keep it to 60 characters or fewer.'],
])('refuses the name "%s"', async (name, message) => {
  const {lists} = await renderLists([]);

  await submitNewList(name);

  expect(await screen.findByText(message)).toBeVisible();
  expect(lists.size).toBe(0);
});

it('sends a list made offline once, after a restart and a reconnection', async () => {
  const {lists, setOnline, restartApp} = await renderLists([]);
  await setOnline(false);
  await submitNewList('Lisbon');
  expect(await screen.findByText('Waiting to sync')).toBeVisible();

  await restartApp();
  await setOnline(true);

  expect([...lists.values()]).toMatchObject([{name: 'Lisbon'}]);
});

it('sends only the fields that an edit changed', async () => {
  const {server} = await renderListDetail(createList({description: 'Candles'}));

  await pressControl('More actions');
  await pressControl('Edit list');
  await enterText('Name', 'Dates');
  await pressControl('Save');

  expect(server.getRequests('PATCH /lists/{id}')[0].body).toEqual({
    name: 'Dates',
    updated_at: expect.any(String),
  });
});

it('deletes a list after a confirmation', async () => {
  const {lists} = await renderListDetail(createList());

  await pressControl('More actions');
  await pressControl('Delete list');
  expect(lists.size).toBe(1);
  await pressControl('Delete');

  expect(await screen.findByText('Make your first list')).toBeVisible();
  expect(lists.size).toBe(0);
});
