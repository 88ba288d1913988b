import cases from '../../server/tests/saved_places/current_rating_cases.json';
import {createVisit} from '../../test/factories';
import {convertRating, getCurrentRating} from './ratings';

test.each(cases)('current rating: $name', ({visits, expected}) => {
  expect(getCurrentRating(visits.map(createVisit))).toEqual(expected);
});

test.each([
  [4, 'five', 'ten', 8],
  [9, 'ten', 'five', 5],
  [1, 'ten', 'five', 1],
  [3, 'five', 'five', 3],
])('%i of %s on the %s scale is %i', (rating, from, to, expected) => {
  expect(convertRating(rating, from, to)).toBe(expected);
});
