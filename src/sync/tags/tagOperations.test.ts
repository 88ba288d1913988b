import {createSavedPlace} from '../../../test/factories';
import {createTag} from '../../../test/tagFactories';
import {savedPlacesSnapshot} from '../savedPlaces/savedPlacesSnapshot';
import {editItems} from '../snapshot';
import {deleteTagOperation} from './tagOperations';
import {createAssignmentWrites} from './writes';

test('deleting a tag takes only that tag off its places', () => {
  const tag = createTag('Brunch');
  const saved = createSavedPlace({tag_ids: [tag.id, 'other']});

  const items = editItems(
    savedPlacesSnapshot,
    new Map([[saved.place.id, saved]]),
    editor => deleteTagOperation.apply(editor, {tag}, saved.updated_at),
  );

  expect(items.get(saved.place.id).tag_ids).toEqual(['other']);
});

test('the same tags in another order make no write', () => {
  const {place} = createSavedPlace();

  expect(createAssignmentWrites(place, ['a', 'b'], ['b', 'a'])).toEqual([]);
});
