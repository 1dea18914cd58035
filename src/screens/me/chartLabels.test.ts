import { LANGUAGE_CODES } from '@damla/common/languages';
import { getWeekdayIndex } from './weekdays';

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

test('the week runs from Monday to Sunday', () => {
  expect(['2027-01-04', '2027-01-10'].map(getWeekdayIndex)).toEqual([0, 6]);
});
