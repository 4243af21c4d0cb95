import type { Spot } from '../spots';

/** XML 1.0 cannot represent these characters, even escaped. */
const INVALID_XML_PATTERN = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;
/** About one centimetre. */
const COORDINATE_DECIMAL_COUNT = 7;

function escapeXml(text: string): string {
  return text
    .replace(INVALID_XML_PATTERN, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function formatWaypoint(spot: Spot, waterDescription: string): string[] {
  const [lat, lon] = [spot.lat, spot.lon].map((degrees) =>
    degrees.toFixed(COORDINATE_DECIMAL_COUNT),
  );
  return [
    `  <wpt lat="${lat}" lon="${lon}">`,
    `    <time>${new Date(spot.createdAt).toISOString()}</time>`,
    `    <name>${escapeXml(spot.name)}</name>`,
    `    <cmt>${escapeXml(waterDescription)}</cmt>`,
    `    <desc>${escapeXml(spot.notes)}</desc>`,
    '    <sym>Fishing Area</sym>',
    '  </wpt>',
  ];
}

/** Returns a GPX 1.1 document with one waypoint for each spot. */
export function formatSpotsGpx(
  spots: readonly Spot[],
  describeWater: (spot: Spot) => string,
): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Riffle" xmlns="http://www.topografix.com/GPX/1/1">',
    ...spots.flatMap((spot) => formatWaypoint(spot, describeWater(spot))),
    '</gpx>\n',
  ].join('\n');
}
