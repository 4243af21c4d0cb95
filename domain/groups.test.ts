import { groupBy, splitIntoGroups } from './groups';

const getInitial = (word) => word[0] ?? null;

test('groups and their items keep the order of the input', () => {
  expect(splitIntoGroups(['pike', 'bass', 'perch'], getInitial)).toEqual([
    ['pike', 'perch'],
    ['bass'],
  ]);
});

test('an item whose key is null is left out', () => {
  expect(groupBy(['', 'bass'], getInitial)).toEqual(new Map([['b', ['bass']]]));
});
