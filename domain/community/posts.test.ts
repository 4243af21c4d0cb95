import { createCatch } from '../catches';
import { DAY_MS } from '../time';
import { applyLike, getPostAuthorId, getPostId, toPostContent, toPostLocation } from './posts';

const catchRecord = createCatch({
  id: 'catch-1',
  userId: 'ana',
  caughtAt: Date.UTC(2026, 5, 6, 2, 30),
  timeZone: 'America/Chicago',
  updatedAt: 0,
  notes: 'Behind the red boathouse',
  spotId: 'spot-1',
  lat: 44.9731,
  lon: -93.2654,
  depthM: 4.25,
});

test.each(['notes', 'spotId', 'lat', 'lon', 'depthM', 'caughtAt', 'timeZone'])(
  'leaves %s out of a post',
  (fieldName) => {
    expect(JSON.stringify(toPostContent(catchRecord))).not.toContain(
      String(catchRecord[fieldName]),
    );
  },
);

test('dates a post in the time zone of the catch', () => {
  expect(toPostContent(catchRecord).caughtDay).toBe(Date.UTC(2026, 5, 5) / DAY_MS);
});

test('rounds the position of a post to 0.1°', () => {
  expect(toPostLocation({ lat: 44.9731, lon: -93.2654 })).toEqual({
    roundedLat: 45,
    roundedLon: -93.3,
    geohash: '9zvx',
  });
});

test('reads the author from a post id whose catch id has an underscore', () => {
  expect(getPostAuthorId(getPostId('ana', 'import_7'))).toBe('ana');
});

test('counts a like that is applied twice once', () => {
  const post = { isLiked: false, likeCount: 2 };

  expect(applyLike(applyLike(post, true), true)).toEqual({ isLiked: true, likeCount: 3 });
});
