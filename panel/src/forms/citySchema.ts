import type { z } from 'zod';
import { zCityResponse } from '../api/generated/zod.gen';

export const selectedCitySchema = zCityResponse.pick({
  id: true,
  name: true,
  timeZone: true,
});

export type SelectedCity = z.infer<typeof selectedCitySchema>;

/** Validates the value of a required `CityField`, which is null until a city is chosen. */
export const cityFieldSchema = selectedCitySchema
  .nullable()
  .pipe(selectedCitySchema);

/** Return the value of `CityField` for an organisation, listing or event. */
export function getSelectedCity(item: {
  city: string;
  cityName: string;
  timeZone: string;
}): SelectedCity {
  return { id: item.city, name: item.cityName, timeZone: item.timeZone };
}
