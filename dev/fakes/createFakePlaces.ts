import type { Place } from '../../domain/places';
import type { PlaceService } from '../../services/places';

const PLACES: Place[] = [
  {
    id: '1',
    name: 'Lake Minnetonka',
    kind: 'lake',
    areaName: 'Hennepin County, Minnesota',
    lat: 44.942,
    lon: -93.55,
  },
  { id: '2', name: 'Minneapolis', kind: 'town', areaName: 'Minnesota', lat: 44.98, lon: -93.264 },
  { id: '3', name: 'São Paulo', kind: 'town', areaName: 'Brazil', lat: -23.547, lon: -46.636 },
];

/** Searches three places, with no server. */
export function createFakePlaces(): PlaceService {
  return {
    searchPlaces: async (query) =>
      PLACES.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase())),
    findNearbyPlaces: async () => [],
  };
}
