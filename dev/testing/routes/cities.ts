import type {
  CitySearchResult,
  ListCitiesData,
  ListCitiesResponse,
} from '../../../src/api/generated';
import type { InMemoryServer } from '../inMemoryServer';
import { getPage } from '../responses';

export const ISTANBUL: CitySearchResult = {
  id: 'istanbul-tr',
  name: 'İstanbul',
  countryCode: 'TR',
  countryName: 'Türkiye',
  lat: 41.01,
  lon: 28.95,
  timeZone: 'Europe/Istanbul',
};

const ANKARA: CitySearchResult = {
  id: 'ankara-tr',
  name: 'Ankara',
  countryCode: 'TR',
  countryName: 'Türkiye',
  lat: 39.92,
  lon: 32.85,
  timeZone: 'Europe/Istanbul',
};

const BERLIN: CitySearchResult = {
  id: 'berlin-de',
  name: 'Berlin',
  countryCode: 'DE',
  countryName: 'Germany',
  lat: 52.52,
  lon: 13.41,
  timeZone: 'Europe/Berlin',
};

export const CITIES = [ISTANBUL, ANKARA, BERLIN];

export function addCityRoutes(server: InMemoryServer): void {
  server.on<ListCitiesData, ListCitiesResponse>(
    'GET',
    '/cities',
    ({ query }) => {
      const idPrefix = query.get('q')?.toLowerCase() ?? '';
      return getPage(
        CITIES.filter(city => city.id.startsWith(idPrefix)),
        query,
      );
    },
  );
}
