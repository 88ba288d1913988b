import {
  createActivity,
  createFriendRating,
  createProfile,
} from '../../test/socialFactories';
import {collapseActivity, filterUsers, sortByFriendRating} from './friends';

test('a rating hides the save of the same place directly below it', () => {
  const save = createActivity();
  const rating = {...save, id: 'rating', type: 'rated'};

  expect(collapseActivity([rating, save])).toEqual([rating]);
});

test('a rating hides the save of the same place further down', () => {
  const save = createActivity();
  const rating = {...save, id: 'rating', type: 'rated'};
  const otherSave = createActivity();

  expect(collapseActivity([rating, otherSave, save])).toEqual([
    rating,
    otherSave,
  ]);
});

test('a rating does not hide another friend’s save of the same place', () => {
  const save = createActivity();
  const rating = createActivity({type: 'rated', place: save.place});

  expect(collapseActivity([rating, save])).toEqual([rating, save]);
});

test('ranking compares on ten points, then by last visit, with unrated places last', () => {
  const unrated = createFriendRating({
    current_rating: null,
    rating_scale: null,
  });
  const seven = createFriendRating({current_rating: 7});
  const olderEight = createFriendRating({
    current_rating: 8,
    last_visited_on: '2024-01-01',
  });
  const fourStars = createFriendRating({
    current_rating: 4,
    rating_scale: 'five',
  });

  expect(sortByFriendRating([unrated, seven, olderEight, fourStars])).toEqual([
    fourStars,
    olderEight,
    seven,
    unrated,
  ]);
});

test.each(['ines', '@ic_', 'CARV'])('"%s" finds a friend', text => {
  const ines = createProfile({
    display_name: 'Inês Carvalho',
    handle: 'ic_eats',
  });

  expect(filterUsers([createProfile(), ines], text)).toEqual([ines]);
});
