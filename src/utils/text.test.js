import { isNone, joinNames } from './text';

test.each([
  [[], ''],
  [['Leo'], 'Leo'],
  [['Leo', 'Ava'], 'Leo and Ava'],
  [['Leo', 'Ava', 'Max'], 'Leo, Ava and Max'],
])('joins %j as "%s"', (names, expected) => {
  expect(joinNames(names)).toBe(expected);
});

test.each([
  [' none ', true],
  ['NONE', true],
  ['None, but avoid nuts', false],
])('isNone("%s") is %s', (text, expected) => {
  expect(isNone(text)).toBe(expected);
});
