import {createPlace, createSavedPlace, createVisit} from '../../test/factories';
import {createTag} from '../../test/tagFactories';
import {filterByText} from './textFilter';

function countMatches(name, text) {
  return filterByText([createSavedPlace({place: createPlace({name})})], text)
    .length;
}

test.each([
  ['Amélie', 'AMELIE'],
  ['Amelie', 'amélie'],
  ['Ame\u0301lie', 'amelie'],
  ['Ben’s', 'bens'],
  ['Bens', "ben's"],
  ['Le Bœuf', 'boeuf'],
  ['Smørrebrød', 'smorre'],
  ['Weißes Bräuhaus', 'brau weisses'],
  ['ガスト', 'ｶﾞｽﾄ'],
  ['麺屋くも', '屋く'],
  ['C++ (bar)', 'c++ (b'],
])('%s matches %s', (name, text) => {
  expect(countMatches(name, text)).toBe(1);
});

test.each([
  ['ガスト', 'カスト'],
  ['Amélie', 'amelie zetor'],
  ['Amélie', '.*'],
  ['Amélie', 'null'],
])('%s does not match %s', (name, text) => {
  expect(countMatches(name, text)).toBe(0);
});

test.each([
  {note: 'The tiramisù'},
  {source_note: 'The tiramisù'},
  {visits: [createVisit({note: 'The tiramisù'})]},
])('text is found in the user’s notes (%#)', fields => {
  expect(filterByText([createSavedPlace(fields)], 'tiramisu')).toHaveLength(1);
});

test('text is found in the names of a place’s own tags', () => {
  const tag = createTag('Terraço');
  const tagged = createSavedPlace({tag_ids: [tag.id]});

  expect(
    filterByText([tagged, createSavedPlace()], 'fazer terraco', [tag]),
  ).toEqual([tagged]);
});

test('blank text keeps every place', () => {
  expect(countMatches('Amélie', '  ')).toBe(1);
});

test('an edited place is found by its new note, not its old one', () => {
  const saved = createSavedPlace({note: 'Terrace'});
  filterByText([saved], 'terrace');

  const edited = {...saved, note: 'Upstairs'};

  expect(filterByText([edited], 'upstairs')).toEqual([edited]);
  expect(filterByText([edited], 'terrace')).toEqual([]);
});

test('a later search does not read an unchanged place’s note again', () => {
  const getNote = jest.fn(() => 'Terrace');
  const saved = Object.defineProperty(createSavedPlace(), 'note', {
    get: getNote,
  });

  filterByText([saved], 't');
  filterByText([saved], 'te');

  expect(getNote).toHaveBeenCalledTimes(1);
});
