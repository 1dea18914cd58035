import moment, { type Moment } from 'moment';
import type { DatePickerProps } from '../../../src/services';

type DateRange = Pick<DatePickerProps, 'minimumDate' | 'maximumDate'>;

const DAYS_AROUND_INITIAL_DATE = 30;
const TIME_STEP_MINUTES = 30;
const TIME_OPTION_COUNT = (24 * 60) / TIME_STEP_MINUTES;

export function clampToRange(value: Moment, range: DateRange): Moment {
  const timestamp = Math.min(
    Math.max(value.valueOf(), range.minimumDate?.getTime() ?? -Infinity),
    range.maximumDate?.getTime() ?? Infinity,
  );
  return moment(timestamp).utcOffset(value.utcOffset());
}

/** The selectable days around `initialDate`, each at the time of day of `selection`. */
export function listDayOptions(
  initialDate: Moment,
  selection: Moment,
  range: DateRange,
): Moment[] {
  const firstDay = initialDate
    .clone()
    .subtract(DAYS_AROUND_INITIAL_DATE, 'days')
    .set({ hour: selection.hour(), minute: selection.minute() });
  return Array.from({ length: 2 * DAYS_AROUND_INITIAL_DATE + 1 }, (_, index) =>
    firstDay.clone().add(index, 'days'),
  ).filter(day => clampToRange(day, range).isSame(day, 'day'));
}

/** The selectable times on the day of `selection`, including `selection` itself. */
export function listTimeOptions(selection: Moment, range: DateRange): Moment[] {
  const midnight = selection.clone().startOf('day');
  return Array.from({ length: TIME_OPTION_COUNT }, (_, index) =>
    midnight.clone().add(index * TIME_STEP_MINUTES, 'minutes'),
  )
    .filter(time => clampToRange(time, range).isSame(time))
    .filter(time => !time.isSame(selection, 'minute'))
    .concat(selection)
    .sort((first, second) => first.diff(second));
}
