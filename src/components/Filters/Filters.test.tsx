import {screen} from '@testing-library/react-native';
import {
  enterText,
  getVisibleOrder,
  moveSlider,
  pressControl,
} from '../../../test/actions';
import {
  createPlace,
  createSavedPlace,
  createVisit,
} from '../../../test/factories';
import {renderAppWithTags} from '../../../test/renderTags';
import {createTag} from '../../../test/tagFactories';
import {getToday} from '../../utils/calendarDate';

const terrace = createTag('Terrace');

function createVisitedPlace(name, city, category, visit, fields = {}) {
  return createSavedPlace({
    place: createPlace({name, city, category}),
    visits: [createVisit({rating_scale: 'ten', ...visit})],
    ...fields,
  });
}

const savedPlaces = [
  createVisitedPlace('Kumo', 'Turku', 'ramen', {rating: 9}),
  createVisitedPlace(
    'Fornos',
    'Oulu',
    'pizza',
    {rating: 7},
    {tag_ids: [terrace.id]},
  ),
  createVisitedPlace('Momo', 'Oulu', 'ramen', {
    rating: 4,
    visited_on: getToday(),
  }),
];

const getVisibleNames = () => getVisibleOrder(['Kumo', 'Fornos', 'Momo']);

async function renderVisited(options = {}) {
  const app = await renderAppWithTags({
    savedPlaces,
    tags: [terrace],
    ...options,
  });
  await pressControl('Visited', 'tab');
  return app;
}

async function renderFilters() {
  const app = await renderVisited();
  await pressControl('Filters');
  return app;
}

describe('the Filters sheet', () => {
  it.each([
    ['Pizza', ['Fornos']],
    ['Terrace', ['Fornos']],
    ['Turku', ['Kumo']],
    ['7 days', ['Momo']],
  ])('filters by %s', async (chip, expected) => {
    await renderFilters();

    await pressControl(chip);
    await pressControl('Show 1 place');

    expect(getVisibleNames()).toEqual(expected);
  });

  it('filters by a rating range', async () => {
    await renderFilters();

    await moveSlider('Minimum rating', 5);
    await moveSlider('Maximum rating', 8);
    await pressControl('Show 1 place');

    expect(getVisibleNames()).toEqual(['Fornos']);
  });

  it('raises the maximum rating with the minimum', async () => {
    await renderFilters();

    await moveSlider('Maximum rating', 5);
    await moveSlider('Minimum rating', 9);
    await pressControl('Show 1 place');

    expect(getVisibleNames()).toEqual(['Kumo']);
  });

  it('takes any number of days', async () => {
    await renderFilters();

    await pressControl('Other');
    await enterText('Number of days', '12');

    expect(
      screen.getByRole('button', {name: 'Show 1 place'}),
    ).toBeOnTheScreen();
  });

  it('offers Clear when nothing matches', async () => {
    await renderFilters();
    await pressControl('Pizza');
    await pressControl('Turku');
    await pressControl('No places match');
    expect(screen.getByText('No results for these filters')).toBeVisible();

    await pressControl('Clear');

    expect(getVisibleNames()).toHaveLength(3);
  });

  it('stops filtering when Pro lapses', async () => {
    const {endSubscription} = await renderFilters();
    await pressControl('Pizza');
    await pressControl('Show 1 place');

    await endSubscription();

    expect(getVisibleNames()).toHaveLength(3);
  });
});

it('groups places under their city', async () => {
  await renderVisited();

  await pressControl('By city');

  const expected = ['Oulu · 2', 'Fornos', 'Momo', 'Turku · 1', 'Kumo'];
  expect(getVisibleOrder(expected)).toEqual(expected);
});

it('finds a place by the name of its tag', async () => {
  await renderVisited();

  await enterText('Find in your places and notes', 'terr');

  expect(getVisibleNames()).toEqual(['Fornos']);
});

describe('Ranked', () => {
  it.each([
    ['City', 'Oulu', ['Fornos', 'Momo']],
    ['Category', 'Ramen', ['Kumo', 'Momo']],
  ])('ranks within one %s', async (chip, option, expected) => {
    await renderVisited();
    await pressControl('Ranked', 'radio');

    await pressControl(chip);
    await pressControl(option);

    expect(getVisibleNames()).toEqual(expected);
    expect(screen.queryByLabelText('Ranked number 3')).toBeNull();
  });
});

it.each([
  ['All', 'Filters', 'Filters come with Pro.'],
  ['All', 'By city', 'Grouping by city comes with Pro.'],
  ['Ranked', 'City', 'Filters come with Pro.'],
  ['Ranked', 'Category', 'Filters come with Pro.'],
])(
  'on %s, %s opens the Paywall for a free user',
  async (segment, chip, expected) => {
    await renderVisited({tier: 'free'});
    await pressControl(segment, 'radio');

    await pressControl(`${chip}, comes with Pro`);

    expect(screen.getByText(expected)).toBeVisible();
  },
);
