import { toAsciiDigits } from '@damla/common/numbers';

export interface Coordinates {
  lat: number;
  lon: number;
}

const LAT = String.raw`(?<lat>-?\d+\.\d+)`;
const LON = String.raw`(?<lon>-?\d+\.\d+)`;
const PAIR = String.raw`${LAT},[\s+]*${LON}`;
const SEXAGESIMAL_ANGLE = String.raw`(\d+)°\s*(\d+)['′]\s*([\d.]+)["″]\s*`;
const SEXAGESIMAL_PAIR = new RegExp(
  String.raw`${SEXAGESIMAL_ANGLE}([NS])[\s,+]*${SEXAGESIMAL_ANGLE}([EW])`,
);

// In order of preference: a link's marker is more exact than the centre of its view.
const DECIMAL_PATTERNS = [
  String.raw`^\(?${LAT}\s*[,; ]\s*${LON}\)?$`,
  String.raw`^\(?(?<lat>-?\d+,\d+)[,; ]\s*(?<lon>-?\d+,\d+)\)?$`,
  String.raw`.*!3d${LAT}!4d${LON}`,
  String.raw`[?&]mlat=${LAT}&mlon=${LON}`,
  String.raw`[?&](?:q|query|coordinate|destination|daddr)=${PAIR}`,
  String.raw`(?:^geo:|/maps/(?:place|search)/|[?&]ll=)${PAIR}`,
  String.raw`/maps/(?!dir/).*@${PAIR}`,
  String.raw`#map=[\d.]+/${LAT}/${LON}`,
  String.raw`[?&]cp=${LAT}~${LON}`,
].map(source => new RegExp(source));

// Yandex writes the longitude first.
const YANDEX_PATTERNS = [
  String.raw`(?:[?&]pt|\[point\])=${LON},${LAT}`,
  String.raw`[?&]ll=${LON},${LAT}`,
].map(source => new RegExp(source));

function decodeLink(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function toDecimalDegrees([
  degrees,
  minutes,
  seconds,
  hemisphere,
]: string[]): number {
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return Number(angle.toFixed(6)) * ('SW'.includes(hemisphere) ? -1 : 1);
}

function findCoordinates(text: string): Coordinates | null {
  const patterns = /^(https?:\/\/)?(\w+\.)?yandex\./.test(text)
    ? YANDEX_PATTERNS
    : DECIMAL_PATTERNS;
  const groups = patterns
    .map(pattern => pattern.exec(text)?.groups)
    .find(Boolean);
  if (groups) {
    return {
      lat: Number(groups.lat.replace(',', '.')),
      lon: Number(groups.lon.replace(',', '.')),
    };
  }
  const match = SEXAGESIMAL_PAIR.exec(text);
  return (
    match && {
      lat: toDecimalDegrees(match.slice(1, 5)),
      lon: toDecimalDegrees(match.slice(5)),
    }
  );
}

/**
 * Read typed coordinates, or those in a link from Google, Apple, Yandex or Bing Maps or
 * OpenStreetMap. No link is requested, so a shortened one returns null.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const coordinates = findCoordinates(
    toAsciiDigits(decodeLink(text))
      .trim()
      .replaceAll('−', '-')
      .replaceAll('،', ','),
  );
  const isInRange =
    coordinates &&
    Math.abs(coordinates.lat) <= 90 &&
    Math.abs(coordinates.lon) <= 180;
  return isInRange ? coordinates : null;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return [lat, lon]
    .map(angle => (Number.isInteger(angle) ? angle.toFixed(1) : angle))
    .join(', ');
}
