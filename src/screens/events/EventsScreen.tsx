import { useIsOnline } from '@damla/common/api/useIsOnline';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { useServices } from '../../services';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { EventsMap } from './components/EventsMap';
import { EventsSheet } from './components/EventsSheet';
import { EventsToolbar } from './components/EventsToolbar';
import { NearbyEventList } from './components/NearbyEventList';
import { useNearbyEvents } from './hooks/useNearbyEvents';
import { DEFAULT_RADIUS_KM, type RadiusKm } from './searchRadius';

const SHEET_SHARE_OF_WINDOW = 0.49;

export function EventsScreen() {
  const styles = useStyles();
  const { map } = useServices();
  const sheetHeight = Math.round(
    useWindowDimensions().height * SHEET_SHARE_OF_WINDOW,
  );
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const nearbyEvents = useNearbyEvents(radiusKm);
  const isOnline = useIsOnline();
  const { isPending, items } = nearbyEvents.query;
  // The empty, error and offline states need the full height for their action.
  const isSheetCollapsible =
    map.isAvailable && (items.length > 0 || (isPending && isOnline));

  function changeRadius(newRadiusKm: RadiusKm) {
    setRadiusKm(newRadiusKm);
    setSelectedIds([]);
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar />
      {map.isAvailable && (
        <EventsMap
          pins={nearbyEvents.pins}
          userPosition={nearbyEvents.position}
          topInset={toolbarHeight}
          bottomInset={sheetHeight}
          selectedPinIds={selectedIds}
          onSelectPins={setSelectedIds}
        />
      )}
      <EventsToolbar
        radiusKm={radiusKm}
        isAroundCityCentre={nearbyEvents.isAroundCityCentre}
        onChangeRadius={changeRadius}
        onLayout={event => setToolbarHeight(event.nativeEvent.layout.height)}
      />
      <EventsSheet
        // The library can leave the sheet closed if its geometry changes while it is mounting.
        key={`${toolbarHeight}:${isSheetCollapsible}`}
        eventCount={nearbyEvents.totalCount}
        topInset={toolbarHeight}
        collapsedHeight={isSheetCollapsible ? sheetHeight : undefined}
      >
        <NearbyEventList
          // A new selection starts at the top of the list.
          key={selectedIds.join()}
          nearbyEvents={nearbyEvents}
          radiusKm={radiusKm}
          selectedIds={selectedIds}
          onChangeRadius={changeRadius}
          onClearSelection={() => setSelectedIds([])}
        />
      </EventsSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: tones.brand.tint },
}));
