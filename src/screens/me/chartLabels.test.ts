import { LANGUAGE_CODES } from '@damla/common/languages';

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
