import {act, fireEvent, screen} from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';
import {enterText, getVisibleOrder, pressControl} from '../../../test/actions';
import {
  createPlace,
  createSavedPlace,
  createUser,
} from '../../../test/factories';
import {createItems, createList} from '../../../test/listFactories';
import {renderAppWithLists, renderListDetail} from '../../../test/renderLists';

const NAMES = ['Aito', 'Basso', 'Cella', 'Dora'];
const createFilledList = () =>
  createList({items: createItems('Aito', 'Basso', 'Cella')});

async function chooseItemAction(name, action) {
  await pressControl(`Options for ${name}`);
  await pressControl(action);
}

describe('items', () => {
  it('shows who added each place', async () => {
    const user = createUser();
    const list = createFilledList();
    list.items[0].added_by = user.id;
    list.items[1].added_by = list.owner.id;
    await renderListDetail(list, {user});

    expect(
      screen.getAllByText(/^Added by/).map(text => text.props.children),
    ).toEqual(['Added by you', 'Added by Maya', 'Added by a former member']);
  });

  it('opens an unsaved place while offline', async () => {
    const {setOnline} = await renderListDetail(createFilledList());
    await setOnline(false);

    await pressControl('Basso');

    expect(await screen.findByRole('heading', {name: 'Basso'})).toBeVisible();
  });

  it('puts a removed place back in its position on Undo', async () => {
    const list = createFilledList();
    const {getItemNames} = await renderListDetail(list);
    await chooseItemAction('Basso', 'Remove from list');
    expect(getItemNames(list)).toEqual(['Aito', 'Cella']);

    await pressControl('Undo');

    expect(getItemNames(list)).toEqual(['Aito', 'Basso', 'Cella']);
  });

  it('pins the places on the map', async () => {
    await renderListDetail(createFilledList());

    await pressControl('Map');

    expect(
      await screen.findAllByRole('button', {name: /, unsaved$/}),
    ).toHaveLength(3);
  });

  it('offers Retry when the map’s tiles fail to load', async () => {
    await renderListDetail(createFilledList());
    await pressControl('Map');
    await act(async () => fireEvent(screen.getByTestId('map'), 'loadError'));

    await pressControl('Retry');

    expect(screen.queryByText(/You’re offline/)).toBeNull();
  });
});

describe('reordering', () => {
  it('moves a row through its screen reader action', async () => {
    await renderListDetail(createFilledList());

    await act(async () =>
      fireEvent(
        screen.getByRole('button', {name: 'Aito'}),
        'accessibilityAction',
        {nativeEvent: {actionName: 'Move down'}},
      ),
    );

    expect(getVisibleOrder(NAMES)).toEqual(['Basso', 'Aito', 'Cella']);
  });

  it('keeps both an offline move and a collaborator’s changes', async () => {
    const list = createFilledList();
    const {lists, setOnline} = await renderListDetail(list);
    await setOnline(false);
    await chooseItemAction('Aito', 'Move down');
    await chooseItemAction('Aito', 'Move down');
    lists.set(list.id, {
      ...list,
      items: [...list.items.slice(0, 2), ...createItems('Dora')],
    });

    await setOnline(true);

    expect(getVisibleOrder(NAMES)).toEqual(['Basso', 'Aito', 'Dora']);
  });

  it('moves the dragged row although a collaborator removed one above it meanwhile', async () => {
    const list = createList({items: createItems(...NAMES)});
    const {changeListElsewhere} = await renderListDetail(list);
    const getListProps = () => screen.UNSAFE_getByType(ReorderableList).props;
    await act(async () => getListProps().onDragStart({index: 2}));
    await changeListElsewhere(list, {items: list.items.slice(1)});

    await act(async () => getListProps().onReorder({from: 2, to: 1}));

    expect(getVisibleOrder(NAMES)).toEqual(['Cella', 'Basso', 'Dora']);
  });
});

describe('adding places', () => {
  const place = createPlace({name: 'Dora'});

  it('adds one of the user’s saves', async () => {
    const list = createList();
    const {getItemNames} = await renderListDetail(list, {
      savedPlaces: [createSavedPlace({place})],
    });

    await pressControl('Add places');
    await pressControl('Add Dora');

    expect(getItemNames(list)).toEqual(['Dora']);
  });

  it('adds a search result without saving it', async () => {
    const list = createList();
    const {getItemNames, server} = await renderListDetail(list, {
      places: [place],
    });

    await pressControl('Add places');
    await enterText(/Search your places/, 'dor');
    await pressControl('Add Dora');

    expect(getItemNames(list)).toEqual(['Dora']);
    expect(server.savedPlaces.size).toBe(0);
  });

  it('shows one offline notice when the search fails', async () => {
    const {setOnline} = await renderListDetail(createList());
    await pressControl('Add places');
    await setOnline(false);

    await enterText(/Search your places/, 'dor');

    await screen.findByRole('button', {name: 'Retry'});
    expect(screen.getAllByText(/^You’re offline/)).toHaveLength(1);
  });

  it('starts a new list with the place from Place Detail', async () => {
    const {lists} = await renderAppWithLists([], {
      savedPlaces: [createSavedPlace({place})],
    });

    await pressControl('Dora');
    await pressControl('Add to list');
    await pressControl('New list');
    await enterText('Name', 'Lisbon');
    await pressControl('Create list');

    expect(await screen.findByRole('checkbox', {name: /Lisbon/})).toBeChecked();
    expect([...lists.values()]).toMatchObject([{items: [{place}]}]);
  });

  it('filters many lists by name in Add to list', async () => {
    const lists = [...'ABCDEFG'].map(letter =>
      createList({name: `Trip ${letter}`}),
    );
    await renderAppWithLists(lists, {savedPlaces: [createSavedPlace({place})]});
    await pressControl('Dora');
    await pressControl('Add to list');

    await enterText('Find a list', 'trip g');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Trip G/);
  });

  it('marks a place that was added offline as waiting', async () => {
    const {setOnline} = await renderListDetail(createList(), {
      savedPlaces: [createSavedPlace({place})],
    });
    await pressControl('Add places');
    await setOnline(false);

    await pressControl('Add Dora');

    expect(await screen.findByText('Waiting to sync')).toBeVisible();
  });

  it('applies the Save sheet’s chips only when it is saved', async () => {
    const oldList = createList({name: 'Old', items: [{place, added_by: null}]});
    const newList = createList({name: 'Next'});
    const {getItemNames} = await renderAppWithLists([oldList, newList], {
      savedPlaces: [createSavedPlace({place})],
    });
    await pressControl('Dora');
    await pressControl('Edit');
    await pressControl('Old');
    await pressControl('Next');
    expect([oldList, newList].map(getItemNames)).toEqual([['Dora'], []]);

    await pressControl('Save changes');

    expect([oldList, newList].map(getItemNames)).toEqual([[], ['Dora']]);
  });

  it('names the limit when a list is full', async () => {
    const list = createList({items: createItems(...Array(1000).fill('Aito'))});
    await renderAppWithLists([list], {
      savedPlaces: [createSavedPlace({place})],
    });

    await pressControl('Dora');
    await pressControl('Add to list');
    await pressControl(/Date night/, 'checkbox');

    expect(await screen.findByText(/at most 1,000 places/)).toBeVisible();
  });
});
