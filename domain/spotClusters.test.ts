import { createRegion } from './mapRegion';
import { createSpotIndex } from './spotClusters';

const POINT = { id: 'point', lat: 44.95, lon: -93.55 };
const REEF = { id: 'reef', lat: 44.951, lon: -93.551 };
const LAKE_REGION = createRegion(POINT, 20);

test('spots whose pins would overlap form one cluster', () => {
  expect(createSpotIndex([POINT, REEF]).findVisible(LAKE_REGION)).toMatchObject({
    spots: [],
    clusters: [{ spotCount: 2 }],
  });
});

test.each([
  ['close together', REEF],
  ['at one position', { ...POINT, id: 'twin' }],
])('the region of a cluster separates spots that are %s', (_, otherSpot) => {
  const index = createSpotIndex([POINT, otherSpot]);
  const [cluster] = index.findVisible(LAKE_REGION).clusters;
  expect(index.findVisible(index.getClusterRegion(cluster)).spots).toHaveLength(2);
});

test('a spot far outside the region has no marker', () => {
  const index = createSpotIndex([POINT, { id: 'florida', lat: 27, lon: -80.8 }]);
  expect(index.findVisible(LAKE_REGION).spots).toEqual([POINT]);
});

test('a region across the antimeridian shows the spots on both sides', () => {
  const index = createSpotIndex([
    { lat: -17, lon: 179.9 },
    { lat: -17, lon: -179.9 },
  ]);
  expect(index.findVisible(createRegion({ lat: -17, lon: 179.95 }, 40)).spots).toHaveLength(2);
});
