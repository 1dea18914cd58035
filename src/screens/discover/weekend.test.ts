import { getWeekendRange } from './weekend';

const ISTANBUL = { countryCode: 'TR', timeZone: 'Europe/Istanbul' };
const RIYADH = { countryCode: 'SA', timeZone: 'Asia/Riyadh' };

test.each([
  ['Wednesday', '2027-01-13T09:00:00Z'],
  ['Sunday evening', '2027-01-17T20:00:00Z'],
])(
  'on %s the weekend is Saturday and Sunday in the city’s zone',
  (_day, now) => {
    expect(getWeekendRange(ISTANBUL, now)).toEqual({
      startsFrom: '2027-01-15T21:00:00.000Z',
      startsBefore: '2027-01-17T21:00:00.000Z',
    });
  },
);

test('on a Sunday in Riyadh the weekend is next Friday and Saturday', () => {
  expect(getWeekendRange(RIYADH, '2027-01-17T09:00:00Z')).toEqual({
    startsFrom: '2027-01-21T21:00:00.000Z',
    startsBefore: '2027-01-23T21:00:00.000Z',
  });
});
