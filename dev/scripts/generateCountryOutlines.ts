/**
 * Writes the impact map's outlines from Natural Earth (public domain):
 *
 *   npm pack world-atlas@2.0.2 && tar -xf world-atlas-2.0.2.tgz
 *   npx tsx dev/scripts/generateCountryOutlines.ts package/countries-50m.json
 */
import { readFileSync, writeFileSync } from 'node:fs';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import { presimplify, simplify } from 'topojson-simplify';
import type { GeometryCollection } from 'topojson-specification';
import {
  getBounds,
  type MapPoint,
  projectCoordinates,
} from '../../src/screens/me/map/projection';

const OUTPUT_PATH = 'src/screens/me/map/countryOutlines.json';
const ANTARCTICA_ID = '010';
/** In square degrees. */
const MIN_TRIANGLE_AREA = 0.004;
const MIN_RING_POINT_COUNT = 4;

/** Move the western part of a ring that crosses the antimeridian beyond 180° east. */
function projectRing(ring: Position[]): MapPoint[] {
  const longitudes = ring.map(([lon]) => lon);
  const crossesAntimeridian =
    Math.max(...longitudes) - Math.min(...longitudes) > 180;
  return ring.map(([lon, lat]) => {
    const { x, y } = projectCoordinates({
      lat,
      lon: crossesAntimeridian && lon < 0 ? lon + 360 : lon,
    });
    return { x: Math.round(x), y: Math.round(y) };
  });
}

function formatRingPath(ring: MapPoint[]): string {
  const offsets = ring
    .slice(1, -1)
    .map(({ x, y }, index) => `${x - ring[index].x} ${y - ring[index].y}`);
  return `M${ring[0].x} ${ring[0].y}l${offsets.join(' ').replaceAll(' -', '-')}z`;
}

function convertCountry(geometry: Polygon | MultiPolygon) {
  const rings = (
    geometry.type === 'Polygon'
      ? geometry.coordinates
      : geometry.coordinates.flat()
  )
    .filter(ring => ring.length >= MIN_RING_POINT_COUNT)
    .map(projectRing);
  return {
    ...getBounds(rings.flat()),
    path: rings.map(formatRingPath).join(''),
  };
}

const topology = simplify(
  presimplify(JSON.parse(readFileSync(process.argv[2], 'utf8'))),
  MIN_TRIANGLE_AREA,
);
const outlines = feature(
  topology,
  topology.objects.countries as GeometryCollection,
)
  .features.filter(({ id }) => id !== ANTARCTICA_ID)
  .map(({ geometry }) => convertCountry(geometry as Polygon | MultiPolygon))
  .filter(({ path }) => path);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(outlines, null, 2)}\n`);
