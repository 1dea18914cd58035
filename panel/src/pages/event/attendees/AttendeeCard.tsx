import type { QueryState } from '@damla/common/api/queryState';
import {
  filterAttendees,
  searchAttendees,
} from '@damla/common/checkin/attendeeFilters';
import { Skeleton } from '@mantine/core';
import { Users } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  CheckinAttendee,
  ManagedEventResponse,
} from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { NoResultsState } from '../../../components/NoResultsState';
import { QueryContent } from '../../../components/QueryContent';
import { SearchField } from '../../../components/SearchField';
import { TableCard } from '../../../components/TableCard';
import { useUrlFilter } from '../../../components/useUrlFilter';
import { AttendeeTable } from './AttendeeTable';

const GROUPS = ['registered', 'notArrived', 'checkedIn', 'waitlisted'] as const;

interface AttendeeCardProps {
  event: ManagedEventResponse;
  query: QueryState<CheckinAttendee[]>;
}

function moveRequestsFirst(
  attendees: readonly CheckinAttendee[],
): CheckinAttendee[] {
  return [
    ...new Set([...filterAttendees(attendees, 'requested'), ...attendees]),
  ];
}

export function AttendeeCard({ event, query }: AttendeeCardProps) {
  const { t } = useTranslation('eventDay');
  const [group, setGroup] = useUrlFilter(GROUPS);
  const [searchText, setSearchText] = useState('');
  // The counts follow the search, so they show which group holds a match.
  const matches = searchAttendees(query.data ?? [], searchText);
  const options = GROUPS.map(value => ({
    value,
    label: t(`attendees.groups.${value}`),
    count: query.data && filterAttendees(matches, value).length,
  }));

  function renderContent(): ReactNode {
    const attendees = moveRequestsFirst(filterAttendees(matches, group));
    if (attendees.length > 0) {
      // The key resets the scroll position.
      return (
        <AttendeeTable
          key={`${group}:${searchText}`}
          event={event}
          attendees={attendees}
        />
      );
    }
    return searchText ? (
      <NoResultsState />
    ) : (
      <EmptyState
        icon={Users}
        title={t('attendees.emptyTitle')}
        message={t('attendees.emptyMessage')}
      />
    );
  }

  return (
    <TableCard
      toolbar={
        <>
          <FilterChips options={options} value={group} onChange={setGroup} />
          <SearchField
            label={t('attendees.search')}
            onSearch={setSearchText}
            debounceMs={0}
          />
        </>
      }
    >
      <QueryContent query={query} skeleton={<Skeleton h={464} radius={0} />}>
        {renderContent}
      </QueryContent>
    </TableCard>
  );
}
