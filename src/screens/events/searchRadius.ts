export const RADII_KM = [10, 25, 50, 100] as const;

export type RadiusKm = (typeof RADII_KM)[number];

export const DEFAULT_RADIUS_KM: RadiusKm = 25;
export const MAX_RADIUS_KM: RadiusKm = 100;
