import moment from 'moment';
import { createFormatters } from './formatters';
import { LANGUAGE_CODES } from './languages';
import { toIsoDate, toIsoInstant } from './timeZones';
import { activateLanguage, createI18n } from './translations';

const ISTANBUL = 'Europe/Istanbul';
const BERLIN = 'Europe/Berlin';

async function loadFormatters(language = 'en', deviceTimeZone = ISTANBUL) {
  const i18n = await createI18n();
  await activateLanguage(i18n, language, { [language]: async () => ({}) });
  return createFormatters(i18n.t, language, deviceTimeZone);
}

describe('times', () => {
  test.each(LANGUAGE_CODES)(
    '15:00Z in Istanbul is 18:00 in %s',
    async language => {
      const { formatTimeOfDay } = await loadFormatters(language);

      expect(formatTimeOfDay('2027-01-16T15:00:00Z', ISTANBUL)).toBe('18:00');
    },
  );

  test('an Istanbul time on a phone in Berlin names its zone', async () => {
    const { formatDateTime } = await loadFormatters('en', BERLIN);

    expect(formatDateTime('2027-01-16T15:00:00Z', ISTANBUL)).toBe(
      'Sat 16 Jan, 18:00 (GMT+3)',
    );
  });

  test('a zone with the same offset as the device is not named', async () => {
    const { formatTimeOfDay } = await loadFormatters('en', 'Europe/Paris');

    expect(formatTimeOfDay('2027-07-10T07:00:00Z', BERLIN)).toBe('09:00');
  });

  test('a range across a daylight saving transition shows both wall-clock times', async () => {
    const { formatTimeRange } = await loadFormatters('en', BERLIN);

    expect(
      formatTimeRange('2027-03-28T00:30:00Z', '2027-03-28T01:30:00Z', BERLIN),
    ).toBe('01:30 – 03:30');
  });

  test.each([
    ['2027-01-08T22:30:00Z', 'Fri 8 Jan, 22:00 – 23:30'],
    ['2027-01-09T00:00:00Z', 'Fri 8 Jan, 22:00 – Sat 9 Jan, 01:00'],
  ])('a schedule that ends at %s is %s', async (endAt, expectedText) => {
    const { formatSchedule } = await loadFormatters('en', BERLIN);
    const startAt = '2027-01-08T21:00:00Z';

    expect(formatSchedule({ startAt, endAt, timeZone: BERLIN })).toBe(
      expectedText,
    );
  });

  test.each([
    ['ar', 'منذ 8 دقائق'],
    ['fa', '8 دقیقه پیش'],
    ['ru', '8 минут назад'],
    ['ha', 'minti 8 baya'],
  ])('relative time in %s reads %s', async (language, expected) => {
    const { formatRelativeTime } = await loadFormatters(language);

    expect(
      formatRelativeTime('2027-01-16T15:00:00Z', '2027-01-16T15:08:00Z'),
    ).toBe(expected);
  });
});

describe('dates', () => {
  test.each([
    ['tr', '6 Mart 2027'],
    ['en', '6 March 2027'],
    ['de', '6. März 2027'],
    ['fr', '6 mars 2027'],
    ['es', '6 de marzo de 2027'],
    ['ar', '6 مارس 2027'],
    ['fa', '6 مارس 2027'],
    ['ru', '6 марта 2027'],
    ['hu', '2027. március 6.'],
    ['az', '6 mart 2027'],
    ['ha', '6 Maris, 2027'],
  ])('%s writes the Gregorian date %s', async (language, expected) => {
    const { formatCalendarDate } = await loadFormatters(language);

    expect(formatCalendarDate('2027-03-06', 'UTC', 'full')).toBe(expected);
  });

  test.each([
    ['en', 'Sunday 17 January'],
    ['tr', '17 Ocak Pazar'],
    ['ar', 'الأحد 17 يناير'],
  ])('the calendar date is the city’s, in %s', async (language, expected) => {
    const { formatCalendarDate } = await loadFormatters(language, 'UTC');

    expect(formatCalendarDate('2027-01-16T21:30:00Z', ISTANBUL, 'long')).toBe(
      expected,
    );
  });

  test.each([
    ['2027-01-16T20:59:00Z', 'Sat 16 Jan'],
    ['2027-01-16T21:30:00Z', 'Sat 16 Jan – Sun 17 Jan'],
  ])('a range that ends at %s reads %s', async (end, expected) => {
    const { formatDateRange } = await loadFormatters();

    expect(
      formatDateRange('2027-01-16T06:30:00Z', end, ISTANBUL, 'short'),
    ).toBe(expected);
  });

  test.each(['ar', 'fa'])(
    'ISO output stays ASCII while %s is active',
    async language => {
      await loadFormatters(language);
      const instant = new Date('2027-01-16T15:00:00Z');

      expect(toIsoInstant(instant)).toBe('2027-01-16T15:00:00.000Z');
      expect(toIsoDate(instant, ISTANBUL)).toBe('2027-01-16');
      expect(moment.utc(instant).format()).toBe('2027-01-16T15:00:00Z');
    },
  );
});

describe('quantities', () => {
  test.each([
    ['tr', '12.345,5'],
    ['en', '12,345.5'],
    ['de', '12.345,5'],
    ['fr', '12\u202f345,5'],
    ['es', '12.345,5'],
    ['ar', '12,345.5'],
    ['fa', '12,345.5'],
    ['ru', '12\u00a0345,5'],
    ['hu', '12\u00a0345,5'],
    ['az', '12.345,5'],
    ['ha', '12,345.5'],
  ])('%s writes the number %s', async (language, expected) => {
    const { formatNumber } = await loadFormatters(language);

    expect(formatNumber(12345.5)).toBe(expected);
  });

  test.each([
    ['en', 1, '1 hour'],
    ['en', '1.50', '1.5 hours'],
    ['tr', 1.5, '1,5 saat'],
    ['ar', 2, 'ساعتان'],
  ])('%s formats %s hours as %s', async (language, hours, expected) => {
    const { formatHours } = await loadFormatters(language);

    expect(formatHours(hours)).toBe(expected);
  });

  test.each([
    ['en', '₺1,486.50'],
    ['tr', '₺1.486,50'],
  ])('money uses the separators of %s', async (language, expected) => {
    const { formatMoney } = await loadFormatters(language);

    expect(formatMoney('1486.5', 'TRY')).toBe(expected);
  });

  test('the Turkish percent sign precedes the number', async () => {
    const { formatPercent } = await loadFormatters('tr');

    expect(formatPercent('4.25')).toBe('%4,25');
  });
});

describe('blood types and phone numbers', () => {
  test.each([
    ['en', '0-', 'O−'],
    ['tr', '0+', '0+'],
    ['de', '0+', '0+'],
    ['fr', '0+', 'O+'],
    ['en', 'unknown', 'Unknown'],
  ])('%s labels %s as %s', async (language, bloodType, expected) => {
    const { formatBloodType } = await loadFormatters(language);

    expect(formatBloodType(bloodType)).toBe(expected);
  });

  test('a screen reader gets the Rh factor as a word', async () => {
    const { formatSpokenBloodType } = await loadFormatters();

    expect(formatSpokenBloodType('B-')).toBe('B negative');
  });

  test('both are isolated left to right in Arabic', async () => {
    const { formatBloodType, formatLeftToRight } = await loadFormatters('ar');

    expect(formatBloodType('B-')).toBe('\u2066B−\u2069');
    expect(formatLeftToRight('+90 501 234 56 78')).toBe(
      '\u2066+90 501 234 56 78\u2069',
    );
  });
});

test.each([
  ['en', '+45 points'],
  ['ha', 'maki +45'],
])('a gain of points in %s is "%s"', async (language, expectedText) => {
  const { formatPointsGain } = await loadFormatters(language);

  expect(formatPointsGain(45)).toBe(expectedText);
});

test('a range of several days abbreviates its dates by default', async () => {
  const { formatDateRange } = await loadFormatters();

  expect(formatDateRange('2027-01-16T06:30:00Z', '2027-01-18T10:00:00Z')).toBe(
    'Sat 16 Jan – Mon 18 Jan',
  );
});

test('a currency symbol of letters and a dollar sign keeps its order in Arabic', async () => {
  const { formatMoney } = await loadFormatters('ar');

  expect(formatMoney('5', 'USD')).toContain('\u2066US$\u2069');
});
