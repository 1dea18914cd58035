import Mapbox from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import type { MapService, MapViewProps } from '../../services';
import { MapboxView } from './MapboxView';

async function configureMapbox(accessToken: string): Promise<void> {
  await Mapbox.setAccessToken(accessToken);
  // On Android this builds a map view, which throws until the token is set.
  Mapbox.setTelemetryEnabled(false);
}

/** Mapbox starts when the first map is displayed, and draws nothing before telemetry is off. */
export function createMap(accessToken: string): MapService {
  function MapView(props: MapViewProps) {
    const { onLoadError } = props;
    const [isConfigured, setIsConfigured] = useState(false);

    useEffect(() => {
      if (!isConfigured) {
        configureMapbox(accessToken).then(
          () => setIsConfigured(true),
          onLoadError,
        );
      }
    }, [isConfigured, onLoadError]);

    return isConfigured ? <MapboxView {...props} /> : null;
  }

  return { isAvailable: accessToken !== '', MapView };
}
