import {createSavedPlace, createVisit} from '../../../test/factories';
import {createEditWrites, createVisitEditWrites} from './writes';

const visit = createVisit({rating: 9, rating_scale: 'ten', note: 'Old'});
const saved = createSavedPlace({note: 'Old', visits: [visit]});

function getChanges(writes) {
  return writes.map(({payload}) => payload.changes);
}

test('an edit carries only the changed fields', () => {
  const input = {status: saved.status, note: 'New', source_note: ''};

  expect(getChanges(createEditWrites(saved, input))).toEqual([{note: 'New'}]);
});

test('an edit that changes nothing creates no write', () => {
  expect(createEditWrites(saved, {note: ' Old '})).toEqual([]);
});

test('blank text clears the field', () => {
  expect(getChanges(createEditWrites(saved, {note: ' '}))).toEqual([
    {note: null},
  ]);
});

test.each([
  [{note: 'New', rating: 9, rating_scale: 'ten'}, {note: 'New'}],
  [{rating: 8}, {rating: 8, rating_scale: 'ten'}],
  [{rating: null}, {rating: null, rating_scale: null}],
])('the visit edit %j sends %j', (input, changes) => {
  expect(getChanges(createVisitEditWrites(saved.place, visit, input))).toEqual([
    changes,
  ]);
});
