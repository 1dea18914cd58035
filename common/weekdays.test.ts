import { getFirstWeekday, getWeekdayIndex } from './weekdays';

test.each([
  ['en', 'Monday', '2027-01-04'],
  ['ar', 'Saturday', '2027-01-02'],
  ['fa', 'Saturday', '2027-01-02'],
])('in %s the week starts on %s', (language, _weekdayName, date) => {
  expect(getWeekdayIndex(date, getFirstWeekday(language))).toBe(0);
});
