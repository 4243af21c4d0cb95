import { measureBounds, mirrorPath, repeatPath, traceEllipse, transformPath } from './geometry';

test('scales, then rotates clockwise, then translates', () => {
  expect(transformPath('M0 0 L10 0', { x: 5, y: 5, rotation: 90, scale: 2 })).toBe('M5 5 L5 25');
});

test('appends the reflection of a path', () => {
  expect(mirrorPath('M0 90 L10 80', 100)).toBe('M0 90 L10 80M0 110 L10 120');
});

test('spreads the fractions of repeated subpaths from 0 to 1', () => {
  expect(repeatPath(3, (fraction, index) => `M${index} ${fraction}`)).toBe('M0 0M1 0.5M2 1');
});

test('measures the bounds of an ellipse', () => {
  expect(measureBounds(traceEllipse(0, 20, 10, 5))).toEqual({
    x: -10,
    y: 15,
    width: 20,
    height: 10,
  });
});
