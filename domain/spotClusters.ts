import Supercluster from 'supercluster';

import { estimateZoom, fitRegion, getRegionBounds, type MapRegion } from './mapRegion';
import type { Position } from './position';
import type { Spot } from './spots';

const CLUSTER_OPTIONS = { radius: 52, extent: 256, maxZoom: 16 };

/** Shown above CLUSTER_OPTIONS.maxZoom, so every cluster can be opened. */
const MIN_CLUSTER_SPAN_KM = 0.15;

/** Markers just outside the viewport are included, so that they are in place during a pan. */
const OVERSCAN_FACTOR = 2;

export interface SpotCluster extends Position {
  id: number;
  spotCount: number;
}

export interface SpotIndex {
  /** Returns the spots in and around region, with those that would overlap merged into clusters. */
  findVisible(region: MapRegion): { spots: Spot[]; clusters: SpotCluster[] };
  getClusterRegion(cluster: SpotCluster): MapRegion;
}

export function createSpotIndex(allSpots: readonly Spot[]): SpotIndex {
  const index = new Supercluster<{ spot: Spot }, object>(CLUSTER_OPTIONS).load(
    allSpots.map((spot) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [spot.lon, spot.lat] },
      properties: { spot },
    })),
  );

  return {
    findVisible(region) {
      const { west, south, east, north } = getRegionBounds({
        ...region,
        latDelta: region.latDelta * OVERSCAN_FACTOR,
        lonDelta: region.lonDelta * OVERSCAN_FACTOR,
      });
      const features = index.getClusters([west, south, east, north], estimateZoom(region));
      const spots: Spot[] = [];
      const clusters: SpotCluster[] = [];
      for (const { geometry, properties } of features) {
        const [lon = NaN, lat = NaN] = geometry.coordinates;
        if ('spot' in properties) spots.push(properties.spot);
        else
          clusters.push({ id: properties.cluster_id, spotCount: properties.point_count, lat, lon });
      }
      return { spots, clusters };
    },

    getClusterRegion({ id }) {
      const spots = index.getLeaves(id, Infinity).map(({ properties }) => properties.spot);
      return fitRegion(spots, MIN_CLUSTER_SPAN_KM);
    },
  };
}
