import {createTextSchema} from './textSchemas';

const schema = createTextSchema(3);

test('surrounding white space does not count toward the limit', () => {
  expect(schema.parse(' abc ')).toBe('abc');
});

test('text past the limit is refused with the limit', () => {
  expect(schema.safeParse('abcd').error.issues[0].message).toContain('3');
});

test('a NUL character is refused', () => {
  expect(schema.safeParse('a\0').success).toBe(false);
});
