import { LANGUAGE_CODES } from '@damla/common/languages';
import { getFirstWeekday, getWeekdayIndex } from './weekdays';

test.each(LANGUAGE_CODES)(
  '%s has a label for each weekday and month',
  language => {
    const { weekdayLabels, recap } = require(
      `../../i18n/locales/${language}/me.json`,
    );

    expect(weekdayLabels.split(' ')).toHaveLength(7);
    expect(recap.monthLabels.split(' ')).toHaveLength(12);
  },
);

test.each([
  ['en', 'Monday', '2027-01-04'],
  ['ar', 'Saturday', '2027-01-02'],
  ['fa', 'Saturday', '2027-01-02'],
])('in %s the week starts on %s', (language, _weekdayName, date) => {
  expect(getWeekdayIndex(date, getFirstWeekday(language))).toBe(0);
});
