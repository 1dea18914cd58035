import { Platform } from 'react-native';
import CalendarEvents, {
  type AuthorizationStatus,
  type CalendarEventWritable,
} from 'react-native-calendar-events';
import type {
  CalendarEntry,
  CalendarService,
  PermissionStatus,
} from '../services';

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  authorized: 'granted',
  undetermined: 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

function toEventDetails(entry: CalendarEntry): CalendarEventWritable {
  // iOS takes an offset from the start, and Android the minutes before it.
  const reminderSign = Platform.OS === 'ios' ? -1 : 1;
  return {
    // Android parses only this format, with milliseconds.
    startDate: new Date(entry.startAt).toISOString(),
    endDate: new Date(entry.endAt).toISOString(),
    timeZone: entry.timeZone,
    location: entry.location,
    // iOS reads `notes`, and Android `description`.
    notes: entry.notes,
    description: entry.notes,
    alarms: entry.reminderMinutes.map(minutes => ({
      date: reminderSign * minutes,
    })),
  };
}

async function findWritableCalendarId(): Promise<string> {
  const calendars = (await CalendarEvents.findCalendars()).filter(
    ({ allowsModifications }) => allowsModifications,
  );
  const preferredCalendar =
    calendars.find(({ isPrimary }) => isPrimary) ?? calendars.at(0);
  if (!preferredCalendar) {
    throw new Error('The device has no writable calendar.');
  }
  return preferredCalendar.id;
}

export const calendar: CalendarService = {
  getPermissionStatus: async () =>
    PERMISSION_STATUSES[await CalendarEvents.checkPermissions()],
  requestPermission: async () =>
    PERMISSION_STATUSES[await CalendarEvents.requestPermissions()],

  async createEntry(entry) {
    const calendarId = await findWritableCalendarId();
    return CalendarEvents.saveEvent(entry.title, {
      ...toEventDetails(entry),
      calendarId,
    });
  },

  async updateEntry(id, entry) {
    if (!(await CalendarEvents.findEventById(id))) {
      return false;
    }
    await CalendarEvents.saveEvent(entry.title, {
      ...toEventDetails(entry),
      id,
    });
    return true;
  },

  async removeEntry(id) {
    if (await CalendarEvents.findEventById(id)) {
      await CalendarEvents.removeEvent(id);
    }
  },
};
