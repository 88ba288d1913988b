import {screen, waitFor} from '@testing-library/react-native';

import {renderPlaceDetail} from '../../../test/actions';
import {createSavedPlace} from '../../../test/factories';
import {renderSocialApp} from '../../../test/renderSocialApp';
import {InMemoryServer} from '../../../test/server';
import {createFriendRating} from '../../../test/socialFactories';

const CONTEXT = 'GET /friends/context';
const UNRATED = {current_rating: null, rating_scale: null};
const savedPlace = createSavedPlace({source_note: 'Taxi driver'});

test.each([
  ['Maya rated it 8', 1, 0, {current_rating: 8}],
  ['Maya gave it 4 stars', 1, 2, {current_rating: 4, rating_scale: 'five'}],
  ['Maya has been', 1, 0, UNRATED],
  ['3 friends have been', 3, 0, {}],
  ['2 friends want to try it', 0, 2, UNRATED],
])(
  'a wishlist row says "%s"',
  async (text, visited_count, wishlist_count, rating) => {
    const context = {
      place_id: savedPlace.place.id,
      visited_count,
      wishlist_count,
      top_rating: createFriendRating(rating),
    };

    await renderSocialApp({savedPlaces: [savedPlace]}, server =>
      server.on(CONTEXT, () => ({items: [context]})),
    );

    expect(await screen.findByText(text)).toBeVisible();
  },
);

test('a row shows before its context arrives', async () => {
  await renderSocialApp({savedPlaces: [savedPlace]}, server =>
    server.delayNextResponse(CONTEXT),
  );

  expect(await screen.findByText('Taxi driver')).toBeVisible();
});

test('rows that appear together share one request', async () => {
  const savedPlaces = [
    createSavedPlace(),
    createSavedPlace(),
    createSavedPlace(),
  ];

  const {server} = await renderSocialApp({savedPlaces});

  await waitFor(() => expect(server.getRequests(CONTEXT)).toHaveLength(1));
  expect(server.getRequests(CONTEXT)[0].params.place_ids).toHaveLength(3);
});

test('Place Detail lists a friend’s rating and visit date', async () => {
  const server = new InMemoryServer({savedPlaces: [savedPlace]});
  server.on('GET /friends/ratings', () => ({items: [createFriendRating()]}));

  await renderPlaceDetail(savedPlace, {server});

  expect(
    await screen.findByRole('button', {name: /Maya Reyes/}),
  ).toHaveTextContent(/Visited Jun 15, 2025.*9/);
});
