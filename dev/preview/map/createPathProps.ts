import type { PathOptions } from 'leaflet';

/** The colours of each class are in map.css. */
export function createPathProps(className: string): PathOptions & { smoothFactor: number } {
  return { className, interactive: false, fillRule: 'nonzero', smoothFactor: 0.3 };
}
