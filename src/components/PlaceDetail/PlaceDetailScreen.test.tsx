import {screen} from '@testing-library/react-native';
import {
  chooseMenuAction,
  enterText,
  getVisibleOrder,
  pressControl,
  renderPlaceDetail,
} from '../../../test/actions';
import {
  createPlace,
  createRatedPlace,
  createSavedPlace,
  createVisit,
} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {OutboxSender} from '../../sync/outboxSender';

it('shows the address, note and source', async () => {
  await renderPlaceDetail(
    createSavedPlace({note: 'Terrace', source_note: 'Priya'}),
  );

  expect(screen.getByText('Cafe · Kluuvikatu 3, Helsinki')).toBeVisible();
  expect(screen.getByText('Terrace')).toBeVisible();
  expect(screen.getByText('Recommended by Priya')).toBeVisible();
});

it('lists the newest visit first', async () => {
  const visits = [
    createVisit({visited_on: '2025-01-01', note: 'Older'}),
    createVisit({visited_on: '2025-06-15', note: 'Newer'}),
  ];
  await renderPlaceDetail(createSavedPlace({visits}));

  expect(getVisibleOrder(['Older', 'Newer'])).toEqual(['Newer', 'Older']);
});

it('ranks the place within its own city', async () => {
  const savedPlace = createRatedPlace('Savoy', 3);
  const betterPlaceElsewhere = createSavedPlace({
    place: createPlace({city: 'Lisbon'}),
    visits: [createVisit({rating: 5})],
  });
  await renderPlaceDetail(savedPlace, {
    savedPlaces: [savedPlace, betterPlaceElsewhere],
  });

  expect(screen.getByText('#1 in Helsinki')).toBeVisible();
});

it('saves a place that was opened from Search', async () => {
  await renderApp({places: [createPlace({name: 'Savoy'})]});
  await pressControl('Search');
  await enterText('Search places', 'savoy');
  await pressControl('Savoy');
  await pressControl('Save');
  await pressControl('Save');

  expect(await screen.findByText('On your Wishlist')).toBeVisible();
});

it('moves a visited place back to the Wishlist', async () => {
  await renderPlaceDetail(createRatedPlace('Savoy', 4));
  await chooseMenuAction('Move to Wishlist');

  expect(await screen.findByText('On your Wishlist')).toBeVisible();
});

it('removes the place from its list', async () => {
  await renderPlaceDetail(createRatedPlace('Savoy', 4));
  await chooseMenuAction('Remove');

  expect(await screen.findByText('Been somewhere good?')).toBeVisible();
});

it('restores a removed place with its visits on Undo', async () => {
  await renderPlaceDetail(createRatedPlace('Savoy', 4));
  await chooseMenuAction('Remove');
  await pressControl('Undo');

  expect(await screen.findByText('1 visit')).toBeVisible();
});

it('says so if the removal was sent before Undo', async () => {
  await renderPlaceDetail(createRatedPlace('Savoy', 4));
  jest.spyOn(OutboxSender.prototype, 'isUnsent').mockReturnValueOnce(false);
  await chooseMenuAction('Remove');
  await pressControl('Undo');

  expect(await screen.findByText(/too late to undo/)).toBeVisible();
});
