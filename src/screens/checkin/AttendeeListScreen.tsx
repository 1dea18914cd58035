import { getAvailableData } from '@damla/common/api/queryState';
import {
  searchAttendees,
  sortAttendees,
} from '@damla/common/checkin/attendeeFilters';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SearchIllustration } from '../../components/illustrations/SearchIllustration';
import { TicketsIllustration } from '../../components/illustrations/TicketsIllustration';
import { SearchField } from '../../components/SearchField';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import type { ScreenProps } from '../../routes';
import { ScreenLayout } from '../../components/ScreenLayout';
import { spacingScale } from '../../theme/spacingScale';
import {
  applyFilter,
  type AttendeeFilter,
  AttendeeFilters,
} from './components/AttendeeFilters';
import { AttendeeListFallback } from './components/AttendeeListFallback';
import { AttendeeRows } from './components/AttendeeRows';
import { useAttendeeList } from './hooks/useAttendeeList';

export function AttendeeListScreen({ route }: ScreenProps<'AttendeeList'>) {
  const { eventId, isSearching } = route.params;
  const { t, i18n } = useTranslation('staff');
  const { query, attendees } = useAttendeeList(eventId);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<AttendeeFilter>('all');
  const matchingAttendees = useMemo(
    () => sortAttendees(searchAttendees(attendees, searchText), i18n.language),
    [attendees, searchText, i18n.language],
  );

  const event = getAvailableData(query)?.event;
  if (!event) {
    return <AttendeeListFallback title={t('attendees.title')} query={query} />;
  }

  const isComplete =
    filter === 'notArrived' && attendees.some(attendee => attendee.checkedInAt);
  const unsearchedReason = isComplete ? 'complete' : 'empty';
  const emptyReason = searchText ? 'noMatch' : unsearchedReason;
  return (
    <ScreenLayout title={t('attendees.title')}>
      <AttendeeRows
        event={event}
        attendees={applyFilter(matchingAttendees, filter)}
        onRefresh={query.refetch}
        header={
          <View style={styles.header}>
            <SearchField
              placeholder={t('attendees.searchPlaceholder')}
              autoFocus={isSearching}
              onSearch={setSearchText}
            />
            <AttendeeFilters
              attendees={matchingAttendees}
              value={filter}
              onChange={setFilter}
            />
            <StaleDataBanner query={query} />
          </View>
        }
        emptyState={
          <EmptyState
            illustration={
              searchText ? <SearchIllustration /> : <TicketsIllustration />
            }
            title={t(`attendees.${emptyReason}.title`)}
            message={t(`attendees.${emptyReason}.message`)}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacingScale.md, paddingBottom: spacingScale.md },
});
