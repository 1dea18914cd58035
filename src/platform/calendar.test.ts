import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { calendar } from './calendar';

jest.mock('react-native-calendar-events', () => ({
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  findEventById: jest.fn(),
  saveEvent: jest.fn(),
}));

const ENTRY = {
  title: 'Seed swap',
  startAt: '2027-07-10T09:00:00+02:00',
  endAt: '2027-07-10T11:00:00+02:00',
  timeZone: 'Europe/Berlin',
  location: 'Neukölln',
  notes: 'Kiez Bridge',
  reminderMinutes: [1440, 60],
};

function getSavedDetails() {
  return CalendarEvents.saveEvent.mock.lastCall[1];
}

beforeEach(() => {
  jest.clearAllMocks();
  CalendarEvents.findCalendars.mockResolvedValue([
    { id: 'holidays', isPrimary: true, allowsModifications: false },
    { id: 'shared', isPrimary: false, allowsModifications: true },
    { id: 'personal', isPrimary: true, allowsModifications: true },
  ]);
});

test('creates the entry in the primary writable calendar, in UTC with milliseconds', async () => {
  await calendar.createEntry(ENTRY);

  expect(getSavedDetails()).toMatchObject({
    calendarId: 'personal',
    startDate: '2027-07-10T07:00:00.000Z',
  });
});

test.each([
  ['ios', [{ date: -1440 }, { date: -60 }]],
  ['android', [{ date: 1440 }, { date: 60 }]],
])('reminders on %s are %j', async (os, expectedAlarms) => {
  jest.replaceProperty(Platform, 'OS', os);

  await calendar.createEntry(ENTRY);

  expect(getSavedDetails().alarms).toEqual(expectedAlarms);
});

test('rejects without a writable calendar', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([]);

  await expect(calendar.createEntry(ENTRY)).rejects.toThrow(
    'no writable calendar',
  );
});

test('updates an entry by its id', async () => {
  CalendarEvents.findEventById.mockResolvedValue({ id: '7' });

  expect(await calendar.updateEntry('7', ENTRY)).toBe(true);
  expect(getSavedDetails().id).toBe('7');
});

test('does not update a deleted entry', async () => {
  CalendarEvents.findEventById.mockResolvedValue(null);

  expect(await calendar.updateEntry('7', ENTRY)).toBe(false);
  expect(CalendarEvents.saveEvent).not.toHaveBeenCalled();
});

test('reports a restricted calendar as denied', async () => {
  CalendarEvents.requestPermissions.mockResolvedValue('restricted');

  expect(await calendar.requestPermission()).toBe('denied');
});
