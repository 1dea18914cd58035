import type {
  BloodRequestSummary,
  BloodType,
  EventResponse,
} from '../../api/generated';
import type { WidgetCard, WidgetSnapshot } from '../../services';
import { buildItemLink } from '../parseLink';
import type { SurfaceLocale } from './surfaceLocale';

export const MAX_WIDGET_ITEMS = 5;

interface WidgetData {
  /** Earliest first. */
  events: EventResponse[];
  /** Most relevant first. */
  bloodRequests: BloodRequestSummary[];
  bloodType: BloodType;
}

function buildEventCards(
  { t, formatters }: SurfaceLocale,
  event: EventResponse,
  nextEvent: EventResponse | undefined,
): WidgetCard[] {
  const startTime = Date.parse(event.startAt);
  const card = {
    title: event.title,
    url: buildItemLink('event', event.id),
  };
  return [
    {
      ...card,
      caption: t('event.caption'),
      headline: formatters.formatTimeOfDay(event.startAt, event.timeZone),
      countdownTo: startTime,
      detail: formatters.formatDateTime(event.startAt, event.timeZone),
      expiresAt: startTime,
    },
    {
      ...card,
      caption: t('event.started'),
      detail: event.address,
      // A long event must not hide the next one.
      expiresAt: Math.min(
        Date.parse(event.endAt),
        nextEvent ? Date.parse(nextEvent.checkinOpensAt) : Infinity,
      ),
    },
  ];
}

function buildBloodCard(
  { t, formatters }: SurfaceLocale,
  request: BloodRequestSummary,
): WidgetCard {
  const { name, timeZone } = request.cityDetails;
  return {
    caption: t('blood.cityCaption', { city: name }),
    headline: formatters.formatBloodType(request.bloodType),
    title: request.hospitalName,
    detail: t('blood.deadline', {
      time: formatters.formatDateTime(request.neededBy, timeZone),
    }),
    url: buildItemLink('blood-request', request.id),
    expiresAt: Date.parse(request.neededBy),
  };
}

function getBloodFallbackState(data: WidgetData | null) {
  if (!data) {
    return 'signedOut';
  }
  if (data.bloodType === 'unknown') {
    return 'unknownType';
  }
  return data.bloodRequests.length > 0 ? 'expired' : 'empty';
}

/** `data` is null while no user is signed in. */
export function buildWidgetSnapshot(
  locale: SurfaceLocale,
  data: WidgetData | null,
): WidgetSnapshot {
  const { t, language, direction } = locale;
  const events = data?.events.slice(0, MAX_WIDGET_ITEMS) ?? [];
  const bloodRequests = data?.bloodRequests ?? [];
  const eventState = data ? 'empty' : 'signedOut';
  const bloodState = getBloodFallbackState(data);

  return {
    language,
    direction,
    eventCards: [
      ...events.flatMap((event, index) =>
        buildEventCards(locale, event, events[index + 1]),
      ),
      {
        caption: t('event.caption'),
        title: t(`event.${eventState}.title`),
        detail: t(`event.${eventState}.detail`),
        url: buildItemLink('shortcut', 'events'),
      },
    ],
    bloodCards: [
      ...bloodRequests.map(request => buildBloodCard(locale, request)),
      {
        caption: t('blood.caption'),
        title: t(`blood.${bloodState}.title`),
        detail: t(`blood.${bloodState}.detail`),
        url: buildItemLink('shortcut', 'blood'),
      },
    ],
  };
}
