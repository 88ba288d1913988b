import {act, screen} from '@testing-library/react-native';
import {enterText, pressControl} from '../../../test/actions';
import {createPlace, createSavedPlace} from '../../../test/factories';
import {createList} from '../../../test/listFactories';
import {renderAppWithTags} from '../../../test/renderTags';
import {createRules, createTag} from '../../../test/tagFactories';
import {openSaveSheet} from '../SavePlace/SavePlaceSheet';

const brunch = createTag('Brunch');
const terrace = createTag('Terrace', {color: 'teal'});
const place = createPlace({name: 'Marechiaro'});
const tagged = createSavedPlace({tag_ids: [brunch.id]});

function renderTaggedPlace(options = {}) {
  return renderAppWithTags({
    tags: [brunch, terrace],
    places: [place],
    savedPlaces: [tagged],
    ...options,
  });
}

async function renderSaveSheet(target, options) {
  const app = await renderTaggedPlace(options);
  await act(async () => openSaveSheet(target));
  return {...app, getSave: () => app.server.savedPlaces.get(target.id)};
}

async function renderTagsScreen(options) {
  const app = await renderTaggedPlace(options);
  await pressControl('Profile', 'tab');
  await pressControl(/^Tags/);
  return app;
}

async function submitNewTag(name) {
  await pressControl('New tag');
  await enterText('Name', name);
  await pressControl('Create tag');
}

describe('the Save sheet', () => {
  it('saves a place with the chosen tags', async () => {
    const {getSave} = await renderSaveSheet(place);

    await pressControl('Terrace');
    await pressControl('Save');

    expect(getSave().tag_ids).toEqual([terrace.id]);
  });

  it('selects the existing tag that a new tag was merged into', async () => {
    const {server, tags} = await renderSaveSheet(place);
    const existingTag = createTag('Late night');
    server.on('POST /tags', () => {
      tags.set(existingTag.id, existingTag);
      return existingTag;
    });
    const respond = server.delayNextResponse('POST /tags');
    await submitNewTag('late NIGHT');

    await act(async () => respond());

    expect(
      await screen.findByRole('button', {name: 'Late night', selected: true}),
    ).toBeVisible();
    expect(screen.queryByText('Deleted tag')).toBeNull();
  });

  it('changes the tags of a saved place', async () => {
    const {getSave} = await renderSaveSheet(tagged.place);

    await pressControl('Brunch');
    await pressControl('Terrace');
    await pressControl('Save changes');

    expect(getSave().tag_ids).toEqual([terrace.id]);
  });

  it('creates and assigns a tag offline, across a restart', async () => {
    const {getSave, tags, setOnline, restartApp} = await renderSaveSheet(place);
    await setOnline(false);
    await submitNewTag('Open late');
    await pressControl('Save');
    await restartApp();

    await setOnline(true);

    expect(getSave().tag_ids.map(id => tags.get(id).name)).toEqual([
      'Open late',
    ]);
  });

  it('saves the place even if its tags are refused', async () => {
    const {getSave, server} = await renderSaveSheet(place);
    server.refuseNext(
      'PATCH /saved-places/{place_id}',
      403,
      'pro_required',
      'Tags come with Pro.',
    );

    await pressControl('Terrace');
    await pressControl('Save');

    expect(getSave().tag_ids).toEqual([]);
  });

  it('opens the Paywall from a free user’s lock', async () => {
    await renderSaveSheet(place, {tier: 'free', tags: []});

    await pressControl('Tags come with Pro');

    expect(screen.getByText('FORKMARK PRO')).toBeVisible();
  });

  it('shows a lapsed user’s tags without a way to change them', async () => {
    await renderSaveSheet(tagged.place, {tier: 'free'});

    expect(screen.getByText('Brunch')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Brunch'})).toBeNull();
  });

  it('sends no tags with a lapsed user’s edit', async () => {
    const {server} = await renderSaveSheet(tagged.place, {tier: 'free'});

    await enterText('Note', 'Edited');
    await pressControl('Save changes');

    const patches = server.getRequests('PATCH /saved-places/{place_id}');
    expect(patches.map(({body}) => body.tag_ids)).toEqual([undefined]);
  });
});

it.each(['pro', 'free'])(
  'Place Detail shows a %s user the place’s own tags',
  async tier => {
    await renderTaggedPlace({tier});

    await pressControl(tagged.place.name);

    expect(screen.getByText('Brunch')).toBeVisible();
    expect(screen.queryByText('Terrace')).toBeNull();
  },
);

describe('the Tags screen', () => {
  it('counts each tag’s places', async () => {
    await renderTagsScreen();

    expect(screen.getByRole('button', {name: /Brunch/})).toHaveTextContent(
      /1 place/,
    );
  });

  it('gives a new tag an unused color', async () => {
    const {tags} = await renderTagsScreen();

    await submitNewTag(' Open late ');

    expect([...tags.values()].at(-1)).toMatchObject({
      name: 'Open late',
      color: 'orange',
    });
  });

  it.each([
    ['BRUNCH ', 'You already have a tag with this name.'],
    [' ', 'Give the tag a name.'],
    ['x'.repeat(31), 'Keep it to 30 characters or fewer.'],
  ])('refuses the name "%s"', async (name, expected) => {
    await renderTagsScreen();

    await submitNewTag(name);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('refuses a 201st tag', async () => {
    const tags = Array.from({length: 200}, (_, index) => createTag(`${index}`));
    await renderTagsScreen({tags});

    await submitNewTag('Open late');

    expect(screen.getByText('You can have up to 200 tags.')).toBeOnTheScreen();
  });

  it('shows one tag when the server merges a new one into another device’s', async () => {
    const {server, tags} = await renderTagsScreen();
    const existing = createTag('Open late');
    tags.set(existing.id, existing);
    server.on('POST /tags', () => existing);

    await submitNewTag('open LATE');

    expect(screen.getAllByText(/open late/i)).toEqual([
      screen.getByText('Open late'),
    ]);
  });

  it('renames a tag, also by case alone', async () => {
    const {tags} = await renderTagsScreen();

    await pressControl(/Brunch/);
    await enterText('Name', 'BRUNCH');
    await pressControl('Save');

    expect(tags.get(brunch.id).name).toBe('BRUNCH');
  });

  it('recolors a tag', async () => {
    const {tags} = await renderTagsScreen();

    await pressControl(/Brunch/);
    await pressControl('Purple', 'radio');
    await pressControl('Save');

    expect(tags.get(brunch.id).color).toBe('purple');
  });

  it('says which places and Smart Lists a deletion affects', async () => {
    const rules = createRules({tag_ids: [brunch.id]});
    await renderTagsScreen({
      lists: [
        createList({name: 'Sundays', is_smart: true, smart_rules: rules}),
      ],
    });

    await pressControl(/Brunch/);
    await pressControl('Delete tag');

    expect(screen.getByText(/comes off 1 place.*“Sundays”/)).toBeOnTheScreen();
    await pressControl('Cancel');
  });

  it('deletes a tag offline', async () => {
    const {setOnline} = await renderTagsScreen();
    await setOnline(false);

    await pressControl(/Brunch/);
    await pressControl('Delete tag');
    await pressControl('Delete');

    expect(screen.queryByText('Brunch')).toBeNull();
  });

  it.each([/Brunch/, 'New tag'])(
    'opens the Paywall from %s after a lapse',
    async name => {
      await renderTagsScreen({tier: 'free'});

      await pressControl(name);

      expect(screen.getByText('FORKMARK PRO')).toBeVisible();
    },
  );
});
