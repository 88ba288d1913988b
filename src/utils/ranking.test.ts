import {createSavedPlace, createVisit} from '../../test/factories';
import {rankPlaces} from './ranking';

function createVisitedPlace(visit) {
  return createSavedPlace({visits: [createVisit(visit)]});
}

function getOrder(savedPlaces) {
  return rankPlaces(savedPlaces).map(({savedPlace}) => savedPlace);
}

test('stars count double against ten-point ratings', () => {
  const seven = createVisitedPlace({rating: 7, rating_scale: 'ten'});
  const fourStars = createVisitedPlace({rating: 4});

  expect(getOrder([seven, fourStars])).toEqual([fourStars, seven]);
});

test('a tie goes to the most recent visit', () => {
  const older = createVisitedPlace({rating: 4, visited_on: '2025-01-01'});
  const newer = createVisitedPlace({rating: 4, visited_on: '2025-02-01'});

  expect(getOrder([older, newer])).toEqual([newer, older]);
});

test('an unrated place comes last, without a rank', () => {
  const [unrated, rated] = [
    createVisitedPlace({}),
    createVisitedPlace({rating: 1}),
  ];

  expect(rankPlaces([unrated, rated])).toEqual([
    {savedPlace: rated, rank: 1},
    {savedPlace: unrated, rank: null},
  ]);
});

test('a place moved back to the wishlist is not ranked', () => {
  const moved = {...createVisitedPlace({rating: 5}), status: 'wishlist'};

  expect(rankPlaces([moved])).toEqual([]);
});
