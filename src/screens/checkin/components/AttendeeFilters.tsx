import { filterAttendees } from '@damla/common/checkin/attendeeFilters';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../../api/generated';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { useFormatters } from '../../../i18n/useFormatters';

const FILTERS = ['all', 'notArrived', 'checkedIn', 'waitlisted'] as const;

export type AttendeeFilter = (typeof FILTERS)[number];

export function applyFilter(
  attendees: CheckinAttendee[],
  filter: AttendeeFilter,
): CheckinAttendee[] {
  return filter === 'all' ? attendees : filterAttendees(attendees, filter);
}

interface AttendeeFiltersProps {
  attendees: CheckinAttendee[];
  value: AttendeeFilter;
  onChange: (filter: AttendeeFilter) => void;
}

export function AttendeeFilters({
  attendees,
  value,
  onChange,
}: AttendeeFiltersProps) {
  const { t } = useTranslation('staff');
  const { formatNumber } = useFormatters();

  return (
    <ChipRow isScrollable role="radiogroup" aria-label={t('attendees.title')}>
      {FILTERS.map(filter => (
        <ChoiceChip
          key={filter}
          role="radio"
          label={`${t(`groups.${filter}`)} ${formatNumber(applyFilter(attendees, filter).length)}`}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
