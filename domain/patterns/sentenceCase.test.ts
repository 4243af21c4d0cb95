import { toMidSentenceCase } from './sentenceCase';

test.each([
  ['Hollow-Body Frog', 'hollow-body frog'],
  ['Atlantic Cod', 'Atlantic cod'],
])('writes "%s" as "%s"', (name, expected) => {
  expect(toMidSentenceCase(name)).toBe(expected);
});
