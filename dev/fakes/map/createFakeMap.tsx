import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { MapService, MapViewProps } from '../../../src/services';
import type { Fake } from '../fake';
import { FakeMarkers } from './FakeMarkers';
import { StreetPattern } from './StreetPattern';

interface MapState {
  areTilesFailing: boolean;
}

export function createFakeMap(): Fake<MapService, MapState> {
  const store = createStore<MapState>(() => ({ areTilesFailing: false }));

  function MapView(props: MapViewProps) {
    const { areTilesFailing } = useStore(store);
    const reportLoadResult = areTilesFailing ? props.onLoadError : props.onLoad;
    useEffect(reportLoadResult, [reportLoadResult]);

    return areTilesFailing ? null : (
      <>
        <StreetPattern colorScheme={props.colorScheme} />
        <FakeMarkers {...props} />
      </>
    );
  }

  return { store, isAvailable: true, MapView };
}
