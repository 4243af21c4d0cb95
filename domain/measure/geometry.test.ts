import { fitPhoto, measureLine, moveLineEnd, projectPoint } from './geometry';

const line = { start: { x: 0.25, y: 0.5 }, end: { x: 0.75, y: 0.5 } };

test('measures a diagonal in the proportions of the photo', () => {
  const diagonal = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
  expect(measureLine(diagonal, { width: 400, height: 300 })).toBe(1.25);
});

test('moves only the given end of a line', () => {
  expect(moveLineEnd(line, 'end', { x: -0.25, y: 0.25 })).toEqual({
    start: line.start,
    end: { x: 0.5, y: 0.75 },
  });
});

test('stops a line end at the edge of the photo', () => {
  expect(moveLineEnd(line, 'start', { x: -2, y: 2 }).start).toEqual({ x: 0, y: 1 });
});

test('centres a portrait photo in landscape bounds', () => {
  const frame = fitPhoto({ width: 300, height: 600 }, { x: 10, y: 0, width: 400, height: 200 });
  expect(frame).toEqual({ x: 160, y: 0, width: 100, height: 200 });
});

test('projects a point into the frame of the photo', () => {
  expect(projectPoint(line.start, { x: 160, y: 10, width: 100, height: 200 })).toEqual({
    x: 185,
    y: 110,
  });
});
