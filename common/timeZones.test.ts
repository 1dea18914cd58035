import { formatUtcOffset, getUtcOffset } from './timeZones';

test.each([
  ['Europe/Berlin', '2027-03-28T00:59:59Z', 60],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 120],
  ['Europe/Istanbul', '2026-12-31T21:00:00Z', 180],
  ['Europe/Istanbul', '2027-01-01T09:00:00Z', 180],
  ['Asia/Kathmandu', '2027-01-01T00:00:00Z', 345],
  ['America/St_Johns', '2027-01-01T00:00:00Z', -210],
])('the offset of %s at %s is %i minutes', (timeZone, instant, expected) => {
  expect(getUtcOffset(instant, timeZone)).toBe(expected);
});

test.each([
  [0, 'GMT'],
  [180, 'GMT+3'],
  [-210, 'GMT−3:30'],
])('an offset of %i minutes is named %s', (offset, expected) => {
  expect(formatUtcOffset(offset)).toBe(expected);
});
