import '@mantine/dates/styles.layer.css';
import type { DateStyle } from '@damla/common/dateFormatters';
import { useLanguage } from '@damla/common/useLanguage';
import { DAYS_PER_WEEK, getFirstWeekday } from '@damla/common/weekdays';
import {
  DatePickerInput,
  type DatePickerInputProps,
  type DayOfWeek,
} from '@mantine/dates';
import dayjs from 'dayjs';
import { CalendarDays } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';

/** The value is `YYYY-MM-DD`, or null. */
export function CalendarInput(inputProps: DatePickerInputProps) {
  const { t } = useTranslation('components');
  const { formatCalendarDate } = useFormatters();
  // Mantine numbers Sunday 0, and ISO 8601 numbers it 7.
  const firstDayOfWeek = getFirstWeekday(useLanguage()) % DAYS_PER_WEEK;
  const previous = t('calendar.previous');
  const next = t('calendar.next');

  function createLabelFormatter(style: DateStyle) {
    return (date: string) =>
      formatCalendarDate(dayjs(date).format('YYYY-MM-DD'), 'UTC', style);
  }

  return (
    <DatePickerInput
      leftSection={<CalendarDays />}
      leftSectionPointerEvents="none"
      placeholder={t('calendar.placeholder')}
      firstDayOfWeek={firstDayOfWeek as DayOfWeek}
      weekendDays={[]}
      highlightToday
      hideOutsideDates
      valueFormatter={({ date }) =>
        typeof date === 'string' ? createLabelFormatter('full')(date) : ''
      }
      getDayAriaLabel={createLabelFormatter('full')}
      monthLabelFormat={createLabelFormatter('monthYear')}
      monthsListFormat={createLabelFormatter('month')}
      weekdayFormat={createLabelFormatter('weekday')}
      ariaLabels={{
        previousMonth: previous,
        previousYear: previous,
        previousDecade: previous,
        nextMonth: next,
        nextYear: next,
        nextDecade: next,
      }}
      {...inputProps}
    />
  );
}
