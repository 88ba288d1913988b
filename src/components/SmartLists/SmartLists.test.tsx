import {act, screen} from '@testing-library/react-native';
import {createLocationStandIn} from '../../../dev/standIns/location';
import {
  enterText,
  getVisibleOrder,
  moveSlider,
  pressControl,
} from '../../../test/actions';
import {
  createId,
  createPlace,
  createSavedPlace,
  createVisit,
} from '../../../test/factories';
import {createList} from '../../../test/listFactories';
import {renderAppWithTags} from '../../../test/renderTags';
import {createRules, createTag} from '../../../test/tagFactories';
import {clearUserPosition} from '../../hooks/userPositionStore';
import {convertToMeters} from '../../utils/distance';

const FAR_POSITION = {lat: 60.45, lng: 22.27};
const terrace = createTag('Terrace');
const savedPlaces = [
  createSavedPlace({
    place: createPlace({name: 'Kumo', category: 'ramen'}),
    visits: [createVisit({rating: 9, rating_scale: 'ten'})],
    tag_ids: [terrace.id],
  }),
  createSavedPlace({
    place: createPlace({name: 'Fornos', city: 'Turku', ...FAR_POSITION}),
  }),
];

const getVisibleNames = () => getVisibleOrder(['Kumo', 'Fornos']);

function createSmartList(rules) {
  return createList({
    name: 'Favorites',
    is_smart: true,
    smart_rules: createRules(rules),
  });
}

async function renderLists(options = {}) {
  const app = await renderAppWithTags({
    savedPlaces,
    tags: [terrace],
    ...options,
  });
  await pressControl('Lists');
  return app;
}

async function renderSmartList(rules, options = {}) {
  const list = createSmartList(rules);
  const app = await renderLists({lists: [list], ...options});
  await pressControl(/Favorites/);
  return {...app, getList: () => app.lists.get(list.id)};
}

function createDeniedLocation() {
  clearUserPosition();
  const location = createLocationStandIn();
  location.setDenied(true);
  return location;
}

describe('the editor', () => {
  it('orders a radius that is no preset among the presets', async () => {
    const radius = convertToMeters(3);
    await renderSmartList({radius_m: radius});

    await pressControl('Edit rules');

    const labels = screen
      .getAllByText(/^\d+ (mi|km)$/)
      .map(text => parseInt(text.props.children, 10));
    expect(labels).toEqual([1, 2, 3, 5, 10, 25]);
  });

  it('stores every rule in a private list', async () => {
    const {lists} = await renderLists();
    await pressControl(/New Smart List/);

    await enterText('Name', 'Favorites');
    await pressControl('Visited', 'radio');
    await moveSlider('Minimum rating', 8);
    for (const chip of [/^2 (km|mi)$/, 'Ramen', 'Terrace', 'Helsinki']) {
      await pressControl(chip);
    }
    await pressControl('Create Smart List');

    expect([...lists.values()]).toMatchObject([
      {
        visibility: 'private',
        smart_rules: {
          status: 'visited',
          min_rating: 8,
          radius_m: convertToMeters(2),
          categories: ['ramen'],
          tag_ids: [terrace.id],
          cities: [{name: 'Helsinki', country_code: 'FI'}],
        },
      },
    ]);
  });

  it('counts the matches as the rules change', async () => {
    await renderLists();
    await pressControl(/New Smart List/);
    expect(screen.getByText('2 places match')).toBeOnTheScreen();

    await pressControl('Wishlist', 'radio');

    expect(screen.getByText('1 place matches')).toBeOnTheScreen();
  });

  it('creates a list offline, and opens it', async () => {
    const {setOnline} = await renderLists();
    await setOnline(false);
    await pressControl(/New Smart List/);

    await enterText('Name', 'Favorites');
    await pressControl('Terrace');
    await pressControl('Create Smart List');

    expect(getVisibleNames()).toEqual(['Kumo']);
  });

  it('keeps unsaved rules across a restart', async () => {
    const {getList, restartApp} = await renderSmartList({status: 'visited'});
    await pressControl('Edit rules');
    await pressControl('Wishlist', 'radio');

    await restartApp();
    for (const name of ['Lists', /Favorites/, 'Edit rules', 'Save']) {
      await pressControl(name);
    }

    expect(getList().smart_rules.status).toBe('wishlist');
  });

  it('changes the rules', async () => {
    const {getList} = await renderSmartList({status: 'visited'});

    await pressControl('Edit rules');
    await pressControl('Wishlist', 'radio');
    await pressControl('Save');

    expect(getList().smart_rules.status).toBe('wishlist');
  });

  it('sends no rules with a rename', async () => {
    const {server} = await renderSmartList({status: 'visited'});

    await pressControl('Edit rules');
    await enterText('Name', 'The best');
    await pressControl('Save');

    const [{body}] = server.getRequests('PATCH /lists/{list_id}');
    expect(body).not.toHaveProperty('smart_rules');
  });
});

it('summarizes the rules on Lists', async () => {
  await renderLists({
    lists: [createSmartList({categories: ['ramen', 'pizza'], min_rating: 8})],
  });

  expect(screen.getByText('Ramen or Pizza · Rated 8+ · 1 place')).toBeVisible();
});

it('deletes a list', async () => {
  const {getList} = await renderSmartList({});

  await pressControl('Delete list');
  await pressControl('Delete');

  expect(getList()).toBeUndefined();
});

describe('a deleted tag', () => {
  it('matches nothing, and the list says why', async () => {
    await renderSmartList({tag_ids: [createId()]});

    expect(getVisibleNames()).toEqual([]);
    expect(screen.getByText(/tags was deleted/)).toBeVisible();
  });

  it('stays in the rules when another rule is edited', async () => {
    const tagIds = [createId()];
    const {getList} = await renderSmartList({tag_ids: tagIds});

    await pressControl('Edit rules');
    await pressControl('Ramen');
    await pressControl('Save');

    expect(getList().smart_rules.tag_ids).toEqual(tagIds);
  });

  it('can be removed in the editor', async () => {
    await renderSmartList({tag_ids: [createId()]});

    await pressControl('Edit rules');
    await pressControl('Deleted tag');
    await pressControl('Save');

    expect(getVisibleNames()).toHaveLength(2);
  });
});

describe('a proximity rule', () => {
  it('follows the user', async () => {
    const {platform} = await renderSmartList({radius_m: 2000});
    expect(getVisibleNames()).toEqual(['Kumo']);

    await act(async () => platform.location.moveTo(FAR_POSITION));

    expect(getVisibleNames()).toEqual(['Fornos']);
  });

  it('leads to Settings when location is denied', async () => {
    const {platform} = await renderSmartList(
      {radius_m: 2000},
      {platform: {location: createDeniedLocation()}},
    );

    await pressControl('Open Settings');

    expect(platform.links.openSettings).toHaveBeenCalled();
  });

  it('says when it uses the last known position', async () => {
    const {platform} = await renderSmartList({radius_m: 2000});

    await act(async () => platform.location.setDenied(true));

    expect(screen.getByText(/last known location/)).toBeVisible();
  });
});

describe('without Pro', () => {
  it('an existing list still shows its places', async () => {
    await renderSmartList({min_rating: 8}, {tier: 'free'});

    expect(getVisibleNames()).toEqual(['Kumo']);
  });

  it.each(['Edit rules', 'Delete list'])('%s opens the Paywall', async name => {
    await renderSmartList({}, {tier: 'free'});

    await pressControl(name);

    expect(screen.getByText('Smart Lists come with Pro.')).toBeVisible();
  });

  it('New Smart List opens the Paywall', async () => {
    await renderLists({tier: 'free'});

    await pressControl(/New Smart List/);

    expect(screen.getByText('Smart Lists come with Pro.')).toBeVisible();
  });
});
