import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useContext, useState } from 'react';
import type { CheckinAttendee, CheckinEvent } from '../../../api/generated';
import { ScreenBodyContext } from '../../../components/screenBodyContext';
import {
  type RefreshHandler,
  useRefreshControl,
} from '../../../components/useRefreshControl';
import { useManualCheckin } from '../hooks/useManualCheckin';
import { AttendeeRow } from './AttendeeRow';
import { UndoDialog } from './UndoDialog';

interface AttendeeRowsProps {
  event: CheckinEvent;
  attendees: readonly CheckinAttendee[];
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: RefreshHandler;
}

export function AttendeeRows({
  event,
  attendees,
  header,
  emptyState,
  onRefresh,
}: AttendeeRowsProps) {
  const { contentPadding } = useContext(ScreenBodyContext);
  const refreshControl = useRefreshControl(onRefresh, {});
  const [attendeeToUndo, setAttendeeToUndo] = useState<CheckinAttendee | null>(
    null,
  );
  const checkInAttendee = useManualCheckin(event.id);

  return (
    <>
      <FlashList
        data={attendees}
        renderItem={({ item }) => (
          <AttendeeRow
            attendee={item}
            timeZone={event.timeZone}
            onCheckIn={checkInAttendee}
            onUndo={setAttendeeToUndo}
          />
        )}
        keyExtractor={attendee => attendee.id}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentPadding}
      />
      {attendeeToUndo && (
        <UndoDialog
          eventId={event.id}
          attendee={attendeeToUndo}
          onClose={() => setAttendeeToUndo(null)}
        />
      )}
    </>
  );
}
