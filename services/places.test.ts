import { createPlaceService } from './places';

afterEach(() => vi.unstubAllGlobals());

test('a search sends the position rounded to 0.1°, and no other field of a spot', async () => {
  vi.stubGlobal(
    'fetch',
    vi.fn(async () => Response.json([])),
  );
  const spot = { lat: 44.9731, lon: -93.2654, name: 'Secret reef' };
  await createPlaceService('http://127.0.0.1').searchPlaces('mud lake', spot);
  expect(JSON.parse(fetch.mock.lastCall[1].body)).toEqual({
    query: 'mud lake',
    origin: { lat: 45, lon: -93.3 },
  });
});
