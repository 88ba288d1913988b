import {screen} from '@testing-library/react-native';
import {getVisibleOrder, pressControl} from '../../../test/actions';
import {createRatedPlace, createUser} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';

async function renderVisited(options = {}) {
  await renderApp(options);
  await pressControl('Visited', 'tab');
}

it('invites the first visit when empty', async () => {
  await renderVisited();

  expect(await screen.findByText('Been somewhere good?')).toBeVisible();
});

it('ranks the best rating first', async () => {
  await renderVisited({
    savedPlaces: [createRatedPlace('Kappeli', 3), createRatedPlace('Savoy', 4)],
  });
  await pressControl('Ranked', 'radio');

  expect(getVisibleOrder(['Kappeli', 'Savoy'])).toEqual(['Savoy', 'Kappeli']);
});

it('gives an unrated place no rank number', async () => {
  await renderVisited({
    savedPlaces: [
      createRatedPlace('Kappeli', null),
      createRatedPlace('Savoy', 4),
    ],
  });
  await pressControl('Ranked', 'radio');

  expect(screen.getAllByLabelText(/^Ranked number/)).toHaveLength(1);
});

it('shows a ten-point rating as stars to a free user', async () => {
  await renderVisited({
    savedPlaces: [createRatedPlace('Savoy', 7, {rating_scale: 'ten'})],
  });

  expect(await screen.findByLabelText('Rated 4 stars')).toBeVisible();
});

it('shows stars as ten points to a Pro user', async () => {
  await renderVisited({
    savedPlaces: [createRatedPlace('Savoy', 4)],
    user: createUser({tier: 'pro'}),
  });

  expect(await screen.findByLabelText('Rated 8 out of 10')).toBeVisible();
});
