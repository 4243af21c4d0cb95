import { assignTileLayers } from './crossFade';

const SHOWING_A = { urlTemplates: ['a', 'b'], visibleIndex: 0 };
const SHOWING_B = { urlTemplates: ['a', 'b'], visibleIndex: 1 };

test('advancing to the preloaded hour changes no template', () => {
  expect(assignTileLayers(SHOWING_A, 'b', 'c', false)).toEqual(SHOWING_B);
});

test('the outgoing layer keeps its template during the fade', () => {
  expect(assignTileLayers(SHOWING_B, 'b', 'c', true)).toBe(SHOWING_B);
});

test('the hidden layer preloads the next hour after the fade', () => {
  expect(assignTileLayers(SHOWING_B, 'b', 'c', false).urlTemplates).toEqual(['c', 'b']);
});

test('a jump to another hour loads it into the hidden layer', () => {
  expect(assignTileLayers(SHOWING_A, 'x', 'y', false)).toEqual({
    urlTemplates: ['a', 'x'],
    visibleIndex: 1,
  });
});
