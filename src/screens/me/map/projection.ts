const UNITS_PER_DEGREE = 40;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Wide enough to show the coasts and borders around a single city. */
const MIN_VIEWPORT_WIDTH = 8 * UNITS_PER_DEGREE;
/** Leaves space for the bubbles and labels of the outermost cities. */
const VIEWPORT_PADDING_FACTOR = 1.8;

export interface MapPoint {
  x: number;
  y: number;
}

export interface MapBounds extends MapPoint {
  width: number;
  height: number;
}

/** Mercator. Changing it requires regenerating countryOutlines.json. */
export function projectCoordinates({
  lat,
  lon,
}: {
  lat: number;
  lon: number;
}): MapPoint {
  const projectedLatitude =
    Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return {
    x: lon * UNITS_PER_DEGREE,
    y: -projectedLatitude * UNITS_PER_DEGREE,
  };
}

export function getBounds(points: MapPoint[]): MapBounds {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
}

/** Return bounds of `aspectRatio` (width / height) that are centred on `points` and contain them. */
export function fitViewport(
  points: MapPoint[],
  aspectRatio: number,
): MapBounds {
  const bounds = getBounds(points);
  const width = Math.max(
    MIN_VIEWPORT_WIDTH,
    Math.max(bounds.width, bounds.height * aspectRatio) *
      VIEWPORT_PADDING_FACTOR,
  );
  const height = width / aspectRatio;
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}

export function hasOverlap(first: MapBounds, second: MapBounds): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
