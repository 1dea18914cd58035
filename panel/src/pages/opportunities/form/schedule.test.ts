import {
  getEditedInterval,
  isSkippedTime,
  listWeeklyIntervals,
  toInstant,
  toWallClock,
} from './schedule';

const BERLIN = 'Europe/Berlin';

function createSchedule(date, startTime, endTime) {
  return {
    start: { date, time: startTime },
    end: { date, time: endTime },
    timeZone: BERLIN,
  };
}

test.each([
  [BERLIN, '2027-07-10T07:00:00.000Z'],
  ['Asia/Tehran', '2027-07-10T05:30:00.000Z'],
  ['Pacific/Auckland', '2027-07-09T21:00:00.000Z'],
])('09:00 in %s is %s, in both directions', (timeZone, instant) => {
  const wallClock = { date: '2027-07-10', time: '09:00' };

  expect(toInstant(wallClock, timeZone)).toBe(instant);
  expect(toWallClock(instant, timeZone)).toEqual(wallClock);
});

test.each([
  ['2027-03-21', ['2027-03-21T09:00:00.000Z', '2027-03-28T08:00:00.000Z']],
  ['2027-10-24', ['2027-10-24T08:00:00.000Z', '2027-10-31T09:00:00.000Z']],
])(
  'a weekly repeat from %s stays at 10:00 after the clocks change',
  (date, expectedStarts) => {
    const intervals = listWeeklyIntervals(
      createSchedule(date, '10:00', '13:00'),
      2,
    );

    expect(intervals.map(interval => interval.startAt)).toEqual(expectedStarts);
  },
);

test('01:30 to 03:30 lasts one hour on the night that the clocks go forward', () => {
  expect(
    listWeeklyIntervals(createSchedule('2027-03-28', '01:30', '03:30'), 1),
  ).toEqual([
    { startAt: '2027-03-28T00:30:00.000Z', endAt: '2027-03-28T01:30:00.000Z' },
  ]);
});

test.each([
  ['01:59', false],
  ['02:30', true],
  ['03:00', false],
])('%s is skipped when the clocks go forward: %s', (time, expected) => {
  expect(isSkippedTime({ date: '2027-03-28', time }, BERLIN)).toBe(expected);
});

test('a time that the clocks repeat is its first occurrence', () => {
  expect(toInstant({ date: '2027-10-31', time: '02:30' }, BERLIN)).toBe(
    '2027-10-31T00:30:00.000Z',
  );
});

test('editing the end keeps the seconds of the stored start', () => {
  const stored = {
    startAt: '2027-07-10T07:00:42Z',
    endAt: '2027-07-10T09:00:42Z',
  };

  expect(
    getEditedInterval(createSchedule('2027-07-10', '09:00', '12:00'), stored),
  ).toEqual({
    startAt: stored.startAt,
    endAt: '2027-07-10T10:00:00.000Z',
  });
});
