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
const LABEL_GAP = 2;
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
  return [y - radius - LABEL_GAP - LABEL_HEIGHT, y + radius + LABEL_GAP].map(
    top => ({
      x: x - width / 2,
      y: top,
      width,
      height: LABEL_HEIGHT,
    }),
  );
}

function getCircleBounds({ x, y, radius }: CityBubble): MapBounds {
  return {
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
}

/** Position a bubble for each city in the drawing area. Its area grows with the city's hours. */
export function layOutBubbles(
  cities: ImpactCity[],
  viewport: MapBounds,
): CityBubble[] {
  const scale = MAP_WIDTH / viewport.width;
  const maxHours = Math.max(...cities.map(city => city.hours), 1);
  const bubbles = cities.map((city): CityBubble => {
    const point = projectCoordinates(city);
    return {
      city,
      x: (point.x - viewport.x) * scale,
      y: (point.y - viewport.y) * scale,
      radius: Math.max(
        MIN_RADIUS,
        MAX_RADIUS * Math.sqrt(city.hours / maxHours),
      ),
    };
  });

  const circles = bubbles.map(getCircleBounds);
  const labels: MapBounds[] = [];
  for (const bubble of bubbles) {
    const freePositions = listLabelPositions(bubble).filter(
      position => !hasAnyOverlap(position, labels),
    );
    bubble.labelBounds =
      freePositions.find(position => !hasAnyOverlap(position, circles)) ??
      freePositions.at(0);
    if (bubble.labelBounds) {
      labels.push(bubble.labelBounds);
    }
  }
  return bubbles;
}

function hasAnyOverlap(bounds: MapBounds, others: MapBounds[]): boolean {
  return others.some(other => hasOverlap(bounds, other));
}
