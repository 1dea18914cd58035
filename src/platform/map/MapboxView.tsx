import { palette } from '@damla/common/palette';
import {
  Camera,
  CircleLayer,
  MapView,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from '../../services';
import { toPointFeature, toPosition } from './geoJson';
import { PinLayers } from './PinLayers';

const CAMERA_ANIMATION_MS = 400;
const PIN_CLEARANCE = 48;
const ORNAMENT_MARGIN = 8;

export function MapboxView({
  bounds,
  topInset,
  bottomInset,
  pins,
  selectedPinIds,
  userPosition,
  colorScheme,
  isReducedMotion,
  onSelectPins,
  onLoad,
  onLoadError,
}: MapViewProps) {
  const cameraRef = useRef<Camera>(null);
  const { colors, tones } = palette[colorScheme];
  const animationDuration = isReducedMotion ? 0 : CAMERA_ANIMATION_MS;
  // The camera moves whenever these objects change identity, which would undo the user's panning.
  const cameraStop = useMemo(
    () => ({
      bounds: {
        sw: toPosition(bounds.southWest),
        ne: toPosition(bounds.northEast),
      },
      padding: {
        paddingTop: topInset + PIN_CLEARANCE,
        paddingBottom: bottomInset + PIN_CLEARANCE / 2,
        paddingLeft: PIN_CLEARANCE,
        paddingRight: PIN_CLEARANCE,
      },
    }),
    [bounds, topInset, bottomInset],
  );
  // Mapbox's terms require its logo and attribution to stay visible.
  const ornamentBottom = bottomInset + ORNAMENT_MARGIN;
  const userPositionStyle = {
    circleRadius: 7,
    circleColor: tones.brand.fill,
    circleStrokeWidth: 3,
    circleStrokeColor: colors.onFill,
  };

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={colorScheme === 'dark' ? StyleURL.Dark : StyleURL.Street}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
      onPress={() => onSelectPins([])}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onLoadError}
    >
      <Camera
        ref={cameraRef}
        {...cameraStop}
        defaultSettings={cameraStop}
        animationDuration={animationDuration}
      />
      {userPosition && (
        <ShapeSource id="userPosition" shape={toPointFeature(userPosition)}>
          <CircleLayer id="userPositionDot" style={userPositionStyle} />
        </ShapeSource>
      )}
      <PinLayers
        pins={pins}
        selectedPinIds={selectedPinIds}
        onSelectPins={onSelectPins}
        onExpandCluster={(centerCoordinate, zoomLevel) =>
          cameraRef.current?.setCamera({
            centerCoordinate,
            zoomLevel,
            padding: cameraStop.padding,
            animationDuration,
          })
        }
      />
    </MapView>
  );
}
