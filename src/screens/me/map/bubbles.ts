import type { ImpactCity } from '../../../api/generated';
import {
  hasOverlap,
  type MapBounds,
  type MapPoint,
  projectCoordinates,
} from './projection';

/** The size of the map's drawing area, which is scaled to the width of the screen. */
export const MAP_WIDTH = 350;
export const MAP_HEIGHT = 280;

const MIN_RADIUS = 6;
const MAX_RADIUS = 20;
const LABEL_HEIGHT = 20;
const LABEL_PADDING = 16;
const LABEL_CHARACTER_WIDTH = 7;

export interface CityBubble extends MapPoint {
  city: ImpactCity;
  radius: number;
  /** Absent when every position overlaps the label of an earlier city. */
  labelBounds?: MapBounds;
}

function listLabelPositions({ city, x, y, radius }: CityBubble): MapBounds[] {
  const width = city.name.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING;
  return [y - radius - LABEL_HEIGHT, y + radius].map(top => ({
    x: x - width / 2,
    y: top,
    width,
    height: LABEL_HEIGHT,
  }));
}

function getOccupiedBounds({
  x,
  y,
  radius,
  labelBounds,
}: CityBubble): MapBounds[] {
  const circleBounds = {
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  return labelBounds ? [circleBounds, labelBounds] : [circleBounds];
}

/** Position a bubble for each city in the drawing area. Its radius grows with the city's hours. */
export function layOutBubbles(
  cities: ImpactCity[],
  viewport: MapBounds,
): CityBubble[] {
  const scale = MAP_WIDTH / viewport.width;
  const maxHours = Math.max(...cities.map(city => city.hours), 1);
  const bubbles: CityBubble[] = [];
  for (const city of cities) {
    const point = projectCoordinates(city);
    const bubble = {
      city,
      x: (point.x - viewport.x) * scale,
      y: (point.y - viewport.y) * scale,
      radius: Math.max(
        MIN_RADIUS,
        MAX_RADIUS * Math.sqrt(city.hours / maxHours),
      ),
    };
    const occupiedBounds = bubbles.flatMap(getOccupiedBounds);
    const labelBounds = listLabelPositions(bubble).find(
      position => !occupiedBounds.some(bounds => hasOverlap(bounds, position)),
    );
    bubbles.push({ ...bubble, labelBounds });
  }
  return bubbles;
}
