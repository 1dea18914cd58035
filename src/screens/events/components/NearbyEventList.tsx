import { useCallback } from 'react';
import type { NearbyEventResponse } from '../../../api/generated';
import { PaginatedList } from '../../../components/PaginatedList';
import { ScreenBody } from '../../../components/ScreenBody';
import type { NearbyEvents } from '../hooks/useNearbyEvents';
import type { RadiusKm } from '../searchRadius';
import { CityCentreNotice } from './CityCentreNotice';
import { EventCard } from './EventCard';
import { NearbyEmptyState } from './NearbyEmptyState';
import { SelectedEvents } from './SelectedEvents';
import { SheetScrollView } from './SheetScrollView';

const MAX_SELECTED_EVENTS = 10;

interface NearbyEventListProps {
  nearbyEvents: NearbyEvents;
  radiusKm: RadiusKm;
  selectedIds: string[];
  onChangeRadius: (radiusKm: RadiusKm) => void;
  onClearSelection: () => void;
}

/** A distance from the city centre would read as one from the user. */
function getDistanceKm(
  event: NearbyEventResponse | undefined,
  isAroundCityCentre: boolean,
): number | null {
  return event && !isAroundCityCentre ? event.distanceKm : null;
}

export function NearbyEventList({
  nearbyEvents,
  radiusKm,
  selectedIds,
  onChangeRadius,
  onClearSelection,
}: NearbyEventListProps) {
  const { query, pins = [], isAroundCityCentre } = nearbyEvents;
  // The pins are in date order, which a map's selection is not.
  const leadingIds = pins
    .map(pin => pin.id)
    .filter(id => selectedIds.includes(id))
    .slice(0, MAX_SELECTED_EVENTS);
  const renderEvent = useCallback(
    (event: NearbyEventResponse) => (
      <EventCard
        event={event}
        distanceKm={getDistanceKm(event, isAroundCityCentre)}
      />
    ),
    [isAroundCityCentre],
  );

  return (
    <ScreenBody>
      <PaginatedList
        query={{
          ...query,
          items: query.items.filter(event => !leadingIds.includes(event.id)),
        }}
        scrollComponent={SheetScrollView}
        renderItem={renderEvent}
        header={
          isAroundCityCentre &&
          query.data && <CityCentreNotice onLocationAvailable={query.refetch} />
        }
        subheader={
          leadingIds.length > 0 && (
            <SelectedEvents
              eventIds={leadingIds}
              getDistanceKm={eventId =>
                getDistanceKm(
                  query.items.find(event => event.id === eventId),
                  isAroundCityCentre,
                )
              }
              onClear={onClearSelection}
            />
          )
        }
        emptyState={
          query.items.length === 0 ? (
            <NearbyEmptyState
              radiusKm={radiusKm}
              onChangeRadius={onChangeRadius}
            />
          ) : (
            <></>
          )
        }
      />
    </ScreenBody>
  );
}
