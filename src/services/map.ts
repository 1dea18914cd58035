import type { ColorScheme } from '@damla/common/palette';
import type { ComponentType } from 'react';
import type { Coordinates } from './location';

export interface MapPin extends Coordinates {
  id: string;
  title: string;
}

export interface MapBounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

export interface MapViewProps {
  bounds: MapBounds;
  /** Heights that other views cover. `bounds` is fitted between them. */
  topInset: number;
  bottomInset: number;
  pins: MapPin[];
  selectedPinIds: string[];
  userPosition: Coordinates | null;
  colorScheme: ColorScheme;
  isReducedMotion: boolean;
  /** Receives every pin at the pressed point, which is none for the map itself. */
  onSelectPins: (pinIds: string[]) => void;
  onLoad: () => void;
  onLoadError: () => void;
}

export interface MapService {
  /** False without an access token, in which case `MapView` must not be rendered. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}
