import type { CheckinAttendee } from '../generated';
import { normalizeSearchText } from '../searchText';
import { normalizeTicketCode } from './parseTicketCode';

/** A shorter query would match ticket codes by chance. */
const MIN_CODE_QUERY_LENGTH = 4;

const GROUP_PREDICATES = {
  registered: ({ status }) => status === 'registered',
  checkedIn: ({ status, checkedInAt }) =>
    status === 'registered' && checkedInAt !== null,
  notArrived: ({ status, checkedInAt }) =>
    status === 'registered' && checkedInAt === null,
  waitlisted: ({ status }) => status === 'waitlisted',
  requested: ({ checkinRequestedAt }) => checkinRequestedAt !== null,
} satisfies Record<string, (attendee: CheckinAttendee) => boolean>;

export type AttendeeGroup = keyof typeof GROUP_PREDICATES;

// Normalising thousands of names again for each query would delay the results.
const normalizedNames = new WeakMap<CheckinAttendee, string>();

export function filterAttendees(
  attendees: readonly CheckinAttendee[],
  group: AttendeeGroup,
): CheckinAttendee[] {
  return attendees.filter(GROUP_PREDICATES[group]);
}

function getNormalizedName(attendee: CheckinAttendee): string {
  const name =
    normalizedNames.get(attendee) ?? normalizeSearchText(attendee.displayName);
  normalizedNames.set(attendee, name);
  return name;
}

/** Match the start of each word of a name, or the start of a ticket code. */
export function searchAttendees(
  attendees: readonly CheckinAttendee[],
  query: string,
): readonly CheckinAttendee[] {
  if (!query) {
    return attendees;
  }
  const words = normalizeSearchText(query).split(' ');
  const code = normalizeTicketCode(query);
  const canBeCode = code.length >= MIN_CODE_QUERY_LENGTH;

  return attendees.filter(
    attendee =>
      words.every(word =>
        ` ${getNormalizedName(attendee)}`.includes(` ${word}`),
      ) ||
      (canBeCode && attendee.ticketCode.startsWith(code)),
  );
}

/** Sort by name, followed by the waitlist in its own order. */
export function sortAttendees(
  attendees: readonly CheckinAttendee[],
  language: string,
): CheckinAttendee[] {
  const collator = new Intl.Collator(language);
  return [
    ...filterAttendees(attendees, 'registered').sort((first, second) =>
      collator.compare(first.displayName, second.displayName),
    ),
    ...filterAttendees(attendees, 'waitlisted').sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    ),
  ];
}
