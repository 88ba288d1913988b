import {createPlace, createSavedPlace, createVisit} from '../../test/factories';
import {countRules, EMPTY_RULES, filterPlaces} from './placeFilter';

const CONTEXT = {today: '2026-03-31', position: {lat: 60, lng: 25}};
const LONDON = {name: 'London', country_code: 'GB'};

function isMatch(filter, fields, context = CONTEXT) {
  return filterPlaces([createSavedPlace(fields)], filter, context).length === 1;
}

const withPlace = fields => ({place: createPlace(fields)});
const withVisit = fields => ({visits: [createVisit(fields)]});

test.each([{}, EMPTY_RULES])('no rule passes every place (%#)', filter => {
  expect(isMatch(filter, withPlace({lat: null, lng: null}))).toBe(true);
});

test.each([
  ['wishlist', true],
  ['visited', false],
])('status %s on a wishlist place is %s', (status, expected) => {
  expect(isMatch({status}, {})).toBe(expected);
});

test.each([
  ['pizza', true],
  ['cafe', false],
])('any chosen category passes: %s is %s', (category, expected) => {
  const filter = {categories: ['ramen', 'pizza']};

  expect(isMatch(filter, withPlace({category}))).toBe(expected);
});

test.each([
  [['b', 'c'], true],
  [['c'], false],
  [[], false],
])('any chosen tag passes: %j is %s', (tagIds, expected) => {
  expect(isMatch({tag_ids: ['a', 'b']}, {tag_ids: tagIds})).toBe(expected);
});

test.each([
  ['GB', true],
  ['CA', false],
])('a city includes its country: %s is %s', (countryCode, expected) => {
  const fields = withPlace({city: 'London', country_code: countryCode});

  expect(isMatch({cities: [LONDON]}, fields)).toBe(expected);
});

test.each([
  [6, 'ten', false],
  [7, 'ten', true],
  [8, 'ten', true],
  [9, 'ten', false],
  [4, 'five', true],
  [5, 'five', false],
])('the range 7 to 8 on %i of %s is %s', (rating, scale, expected) => {
  const fields = withVisit({rating, rating_scale: scale});

  expect(isMatch({min_rating: 7, max_rating: 8}, fields)).toBe(expected);
});

test.each([{min_rating: 1}, {max_rating: 10}])(
  'an unrated place fails %j',
  filter => {
    expect(isMatch(filter, withVisit({rating: null}))).toBe(false);
  },
);

test.each([
  ['2026-03-31', true],
  ['2026-03-25', true],
  ['2026-03-24', false],
])('the last 7 days include today: %s is %s', (visitedOn, expected) => {
  const fields = withVisit({visited_on: visitedOn});

  expect(isMatch({visited_within_days: 7}, fields)).toBe(expected);
});

test.each([
  [{lat: 60.008, lng: 25}, true],
  [{lat: 60.01, lng: 25}, false],
  [{lat: null, lng: null}, false],
])('a radius of 1 km on %j is %s', (position, expected) => {
  expect(isMatch({radius_m: 1000}, withPlace(position))).toBe(expected);
});

test('a radius passes nothing without a position', () => {
  const context = {...CONTEXT, position: null};

  expect(isMatch({radius_m: 100_000}, {}, context)).toBe(false);
});

test('a place must pass every rule', () => {
  const filter = {categories: ['pizza'], min_rating: 8};

  expect(isMatch(filter, withPlace({category: 'pizza'}))).toBe(false);
});

test('a rating range counts as one rule', () => {
  expect(countRules({...EMPTY_RULES, min_rating: 2, max_rating: 5})).toBe(1);
});
