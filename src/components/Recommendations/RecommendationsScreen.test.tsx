import {screen, waitFor} from '@testing-library/react-native';

import {enterText, pressControl} from '../../../test/actions';
import {createPlace} from '../../../test/factories';
import {renderSocialApp} from '../../../test/renderSocialApp';
import {createErrorResponse} from '../../../test/server';
import {createProfile} from '../../../test/socialFactories';
import {convertToMeters} from '../../utils/distance';

const maya = createProfile();
const place = createPlace({name: 'Cellar Nine'});
const recommendation = {
  place,
  reason: 'You both want to go',
  reason_kind: 'wishlist',
  supporter_ids: [maya.id],
};

async function renderRecommendations({
  profiles = [maya],
  items = [recommendation],
  hasOverlap = true,
} = {}) {
  const app = await renderSocialApp({places: [place], profiles});
  const answerRequest = jest.fn(() => ({items, has_overlap: hasOverlap}));
  app.server.on('GET /recommendations', answerRequest);
  await pressControl('Social', 'tab');
  await pressControl(/Where should we eat/);
  return {...app, answerRequest};
}

function expectRequestWith(answerRequest, params) {
  return waitFor(() =>
    expect(answerRequest.mock.lastCall?.[0].params).toMatchObject(params),
  );
}

test('without friends it offers to add one', async () => {
  await renderRecommendations({profiles: []});

  expect(await screen.findByText('Better with friends')).toBeVisible();
});

test('choosing a friend shows places with their reasons', async () => {
  await renderRecommendations();

  await pressControl('Maya');

  expect(await screen.findByText('You both want to go')).toBeVisible();
});

test('the chosen category narrows the request', async () => {
  const {answerRequest} = await renderRecommendations();
  await pressControl('Maya');

  await pressControl('Any food');
  await pressControl('Ramen');

  await expectRequestWith(answerRequest, {category: 'ramen'});
});

test('a category without results can be cleared', async () => {
  await renderRecommendations({items: []});
  await pressControl('Maya');
  await pressControl('Any food');
  await pressControl('Ramen');

  await pressControl('Show any food');

  expect(await screen.findByRole('button', {name: 'Any food'})).toBeVisible();
});

test('with no overlap it offers a wider radius', async () => {
  const {answerRequest} = await renderRecommendations({hasOverlap: false});
  await pressControl('Maya');

  await pressControl('Search wider');

  await expectRequestWith(answerRequest, {radius_m: convertToMeters(10)});
});

test('the radius is a round number in the device’s unit', async () => {
  await renderRecommendations();

  expect(await screen.findByLabelText(/^Within 3 (mi|km)$/)).toBeVisible();
});

test('a refusal shows its message', async () => {
  const {server} = await renderRecommendations();
  server.on('GET /recommendations', () =>
    createErrorResponse(404, 'user_not_found', 'Not your friend.'),
  );

  await pressControl('Maya');

  expect(await screen.findByText('Not your friend.')).toBeVisible();
});

test('the filter reaches a friend beyond the first few', async () => {
  const profiles = [...'ABCDEFGHI'].map(letter =>
    createProfile({display_name: `${letter}na`, handle: `user_${letter}`}),
  );
  await renderRecommendations({profiles});

  await enterText('Find a friend', 'Ina');

  expect(await screen.findByRole('button', {name: 'Ina'})).toBeVisible();
});

test('friends with the same first name are told apart by handle', async () => {
  await renderRecommendations({
    profiles: [maya, createProfile({handle: 'maya_k'})],
  });

  expect(await screen.findByRole('button', {name: '@maya_k'})).toBeVisible();
});
