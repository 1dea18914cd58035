import { Table, useMatches, VisuallyHidden } from '@mantine/core';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  CheckinAttendee,
  ManagedEventResponse,
} from '../../../api/generated';
import tableClasses from '../../../components/DataTable.module.css';
import { AttendeeCells } from './AttendeeCells';
import classes from './AttendeeTable.module.css';

/** On a phone the status is below the name. */
const MIN_ROW_HEIGHTS = { base: 68, xs: 53 };
const OVERSCAN_ROW_COUNT = 3;
/** `aria-rowindex` counts from 1, and includes the header. */
const FIRST_ROW_INDEX = 2;

interface AttendeeTableProps {
  event: ManagedEventResponse;
  attendees: CheckinAttendee[];
}

/** Renders only the rows near the visible area. */
export function AttendeeTable({ event, attendees }: AttendeeTableProps) {
  const { t } = useTranslation(['eventDay', 'components']);
  const scrollAreaRef = useRef<HTMLDivElement>(null);
  const rowHeight = useMatches(MIN_ROW_HEIGHTS, {
    getInitialValueInEffect: false,
  });
  const virtualizer = useVirtualizer({
    count: attendees.length,
    getScrollElement: () => scrollAreaRef.current,
    estimateSize: () => rowHeight,
    getItemKey: useCallback(
      (index: number) => attendees[index].id,
      [attendees],
    ),
    overscan: OVERSCAN_ROW_COUNT,
  });
  const rows = virtualizer.getVirtualItems();
  const heightBefore = rows.at(0)?.start ?? 0;
  const heightAfter = virtualizer.getTotalSize() - (rows.at(-1)?.end ?? 0);

  return (
    <div
      ref={scrollAreaRef}
      role="region"
      aria-label={t('attendees.title')}
      tabIndex={0}
      className={`${tableClasses.scrollArea} ${classes.scrollArea}`}
    >
      <Table
        aria-rowcount={attendees.length + 1}
        layout="fixed"

        stickyHeader
        horizontalSpacing="sm"
        verticalSpacing={4}
      >
        <Table.Thead className={tableClasses.head}>
          <Table.Tr aria-rowindex={1}>
            <Table.Th>{t('attendees.name')}</Table.Th>
            <Table.Th w={156} visibleFrom="xs">
              {t('attendees.ticket')}
            </Table.Th>
            <Table.Th w={200} visibleFrom="xs">
              {t('attendees.status')}
            </Table.Th>
            <Table.Th w={68}>
              <VisuallyHidden>{t('components:actions')}</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          <tr aria-hidden style={{ height: heightBefore }} />
          {rows.map(({ index }) => (
            <Table.Tr
              key={attendees[index].id}
              ref={virtualizer.measureElement}
              data-index={index}
              aria-rowindex={index + FIRST_ROW_INDEX}
              h={rowHeight}
            >
              <AttendeeCells
                attendee={attendees[index]}
                eventId={event.id}
                timeZone={event.timeZone}
              />
            </Table.Tr>
          ))}
          {heightAfter > 0 && (
            <tr aria-hidden style={{ height: heightAfter }} />
          )}
        </Table.Tbody>
      </Table>
    </div>
  );
}
