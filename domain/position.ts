export interface Position {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;

/** Returns false for a coordinate that is out of range or NaN. */
export function isValidPosition({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Rounds to 0.1° (about 10 km), the finest position that any request may carry. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}

function roundCoordinate(degrees: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(degrees * 10) / 10 + 0;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(from: Position, to: Position): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
