import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { PressableSurface } from '../../../src/components/PressableSurface';
import { ThemedText } from '../../../src/components/ThemedText';
import type { MapViewProps } from '../../../src/services';
import { useTheme } from '../../../src/theme/useTheme';
import {
  clusterPins,
  createProjection,
  type Offset,
  type PinCluster,
} from './markerLayout';

const MARKER_SIZE = 44;
const PIN_COLOR = '#7C70FF';
const USER_POSITION_COLOR = '#2563EB';

function getTranslation({ x, y }: Offset) {
  return { transform: [{ translateX: x }, { translateY: y }] };
}

export function FakeMarkers({
  bounds,
  topInset,
  bottomInset,
  pins,
  selectedPinIds,
  userPosition,
  onSelectPins,
}: MapViewProps) {
  const [size, setSize] = useState({ width: 390, height: 240 });
  const project = createProjection(
    bounds,
    size.width - 2 * MARKER_SIZE,
    size.height - MARKER_SIZE / 2,
  );

  return (
    <View
      style={[
        styles.area,
        { top: topInset + MARKER_SIZE, bottom: bottomInset },
      ]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {userPosition && (
        <View
          aria-hidden
          style={[
            styles.marker,
            styles.userMarker,
            getTranslation(project(userPosition)),
          ]}
        >
          <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
            <Circle
              cx={22}
              cy={22}
              r={22}
              fill={USER_POSITION_COLOR}
              opacity={0.15}
            />
            <Circle
              cx={22}
              cy={22}
              r={7}
              fill={USER_POSITION_COLOR}
              stroke="white"
              strokeWidth={3}
            />
          </Svg>
        </View>
      )}
      {clusterPins(pins, project).map(cluster => {
        const pinIds = cluster.pins.map(pin => pin.id);
        const isSelected = selectedPinIds.includes(pinIds[0]);
        return (
          <PinMarker
            key={pinIds[0]}
            cluster={cluster}
            isSelected={isSelected}
            onPress={() => onSelectPins(isSelected ? [] : pinIds)}
          />
        );
      })}
    </View>
  );
}

interface PinMarkerProps {
  cluster: PinCluster;
  isSelected: boolean;
  onPress: () => void;
}

function PinMarker({
  cluster: { x, y, pins },
  isSelected,
  onPress,
}: PinMarkerProps) {
  const { artwork, tones } = useTheme();
  const isCluster = pins.length > 1;
  const color = isCluster ? tones.brand.fill : PIN_COLOR;

  return (
    <PressableSurface
      role="checkbox"
      aria-checked={isSelected}
      aria-label={pins.map(pin => pin.title).join(', ')}
      style={[styles.marker, getTranslation({ x, y: y - MARKER_SIZE / 2 })]}
      onPress={onPress}
    >
      <Svg width={36} height={MARKER_SIZE}>
        <Path
          d="M18 42C9 33 2 26 2 18a16 16 0 0 1 32 0c0 8-7 15-16 24Z"
          fill={isSelected ? tones.warning.fill : color}
          stroke={artwork.white}
          strokeWidth={2.5}
        />
        {!isCluster && <Circle cx={18} cy={18} r={5} fill={artwork.white} />}
      </Svg>
      {isCluster && (
        <ThemedText
          variant="labelStrong"
          color="onFill"
          allowFontScaling={false}
          style={styles.count}
        >
          {pins.length}
        </ThemedText>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
  },
  userMarker: { pointerEvents: 'none' },
  count: { position: 'absolute', top: 8 },
});
