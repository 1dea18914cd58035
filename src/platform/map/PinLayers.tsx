import { palette } from '@damla/common/palette';
import {
  Images,
  ShapeSource,
  SymbolLayer,
  type SymbolLayerStyle,
} from '@rnmapbox/maps';
import { useMemo, useRef } from 'react';
import type { MapViewProps } from '../../services';
import { toPointFeature } from './geoJson';

const CLUSTER_RADIUS = 44;
const MAX_CLUSTER_ZOOM_LEVEL = 14;

const PIN_IMAGES = {
  pin: require('../../../assets/map/pin.png'),
  selectedPin: require('../../../assets/map/selected-pin.png'),
  cluster: require('../../../assets/map/cluster.png'),
};

const ICON_STYLE: SymbolLayerStyle = {
  iconAnchor: 'bottom',
  iconAllowOverlap: true,
};

const CLUSTER_STYLE: SymbolLayerStyle = {
  ...ICON_STYLE,
  iconImage: 'cluster',
  textField: ['get', 'point_count_abbreviated'],
  textColor: palette.light.colors.onFill,
  textSize: 13,
  textOffset: [0, -2],
  textAllowOverlap: true,
};

interface PinLayersProps extends Pick<
  MapViewProps,
  'pins' | 'selectedPinIds' | 'onSelectPins'
> {
  onExpandCluster: (centre: GeoJSON.Position, zoomLevel: number) => void;
}

export function PinLayers({
  pins,
  selectedPinIds,
  onSelectPins,
  onExpandCluster,
}: PinLayersProps) {
  const sourceRef = useRef<ShapeSource>(null);
  const shape = useMemo<GeoJSON.FeatureCollection>(
    () => ({
      type: 'FeatureCollection',
      features: pins.map(pin =>
        toPointFeature(pin, {
          pinId: pin.id,
          image: selectedPinIds.includes(pin.id) ? 'selectedPin' : 'pin',
        }),
      ),
    }),
    [pins, selectedPinIds],
  );

  async function handlePress({ features }: { features: GeoJSON.Feature[] }) {
    const cluster = features.find(feature => feature.properties?.cluster);
    if (cluster?.geometry.type === 'Point' && sourceRef.current) {
      const zoomLevel =
        await sourceRef.current.getClusterExpansionZoom(cluster);
      onExpandCluster(cluster.geometry.coordinates, zoomLevel);
    } else {
      onSelectPins(features.map(feature => feature.properties?.pinId));
    }
  }

  return (
    <>
      <Images images={PIN_IMAGES} />
      <ShapeSource
        ref={sourceRef}
        id="pins"
        shape={shape}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={MAX_CLUSTER_ZOOM_LEVEL}
        onPress={handlePress}
      >
        <SymbolLayer
          id="clusters"
          filter={['has', 'point_count']}
          style={CLUSTER_STYLE}
        />
        <SymbolLayer
          id="singlePins"
          filter={['has', 'pinId']}
          style={{ ...ICON_STYLE, iconImage: ['get', 'image'] }}
        />
      </ShapeSource>
    </>
  );
}
