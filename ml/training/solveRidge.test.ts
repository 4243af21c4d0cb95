import { solveRidge } from './solveRidge';

const features = Float32Array.of(1, 0, 0, 1, 1, 1);

test('matches the closed-form solution', async () => {
  const [coefficients] = await solveRidge(features, {
    targets: [[1], [2], [3]],
    weights: [1, 1, 1],
    penalty: 1,
  });
  expect([...coefficients]).toEqual([expect.closeTo(7 / 8), expect.closeTo(11 / 8)]);
});

test('ignores an example of weight 0', async () => {
  const [coefficients] = await solveRidge(features, {
    targets: [[1], [2], [100]],
    weights: [1, 1, 0],
    penalty: 1,
  });
  expect([...coefficients]).toEqual([expect.closeTo(0.5), expect.closeTo(1)]);
});
