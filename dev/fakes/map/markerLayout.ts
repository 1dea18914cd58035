import type { Coordinates, MapBounds, MapPin } from '../../../src/services';

const CLUSTER_RADIUS = 44;

/** Points from the centre of the visible map. */
export interface Offset {
  x: number;
  y: number;
}

type Projection = (coordinates: Coordinates) => Offset;

export interface PinCluster extends Offset {
  pins: MapPin[];
}

/** Return the linear projection that stretches `bounds` over `width` and `height`. */
export function createProjection(
  { southWest, northEast }: MapBounds,
  width: number,
  height: number,
): Projection {
  return ({ lat, lon }) => ({
    x: ((lon - southWest.lon) / (northEast.lon - southWest.lon) - 0.5) * width,
    y: (0.5 - (lat - southWest.lat) / (northEast.lat - southWest.lat)) * height,
  });
}

export function clusterPins(pins: MapPin[], project: Projection): PinCluster[] {
  const clusters: PinCluster[] = [];
  for (const pin of pins) {
    const { x, y } = project(pin);
    const nearbyCluster = clusters.find(
      cluster => Math.hypot(cluster.x - x, cluster.y - y) < CLUSTER_RADIUS,
    );
    if (nearbyCluster) {
      nearbyCluster.pins.push(pin);
    } else {
      clusters.push({ x, y, pins: [pin] });
    }
  }
  return clusters;
}
