import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import type { Countdown, DeviceNotification, Services } from '../../services';
import { buildItemLink } from '../parseLink';
import { getSurfaceLocale } from './surfaceLocale';

/** The stored copy of an event, from which its countdown starts even offline. */
export const countdownEventSchema = z.object({
  id: z.string(),
  title: z.string(),
  address: z.string(),
  startAt: z.string(),
  timeZone: z.string(),
  /** In epoch milliseconds. Tickets fetched earlier do not replace this copy. */
  copiedAt: z.number(),
});

export type CountdownEvent = z.infer<typeof countdownEventSchema>;

/** `scheduled` means that the start is further away than the system can count. */
export type CountdownPhase = 'scheduled' | 'running' | 'finished';

function getCountdownId(eventId: string): string {
  return `countdown-${eventId}`;
}

/** Displays the reminder or the countdown that an event's phase requires. */
export function createCountdownPresenter(i18n: I18n, services: Services) {
  const { countdown: service } = services;
  const presentedJsonById = new Map<string, string>();

  function getPhase({ startAt }: CountdownEvent): CountdownPhase {
    const remainingMs = Date.parse(startAt) - Date.now();
    if (remainingMs <= 0) {
      return 'finished';
    }
    return remainingMs > service.maxDurationMs ? 'scheduled' : 'running';
  }

  function buildCountdown(event: CountdownEvent): Countdown {
    const { t, formatters, language, direction } = getSurfaceLocale(
      i18n,
      services,
    );
    return {
      id: getCountdownId(event.id),
      channelName: t('countdown.channel'),
      title: event.title,
      body: `${formatters.formatDateTime(event.startAt, event.timeZone)} · ${event.address}`,
      data: { type: 'event', id: event.id },
      startAt: Date.parse(event.startAt),
      startedLabel: t('countdown.started'),
      url: buildItemLink('event', event.id),
      language,
      direction,
    };
  }

  function buildReminder({ id, title, data }: Countdown): DeviceNotification {
    return {
      id,
      channel: 'updates',
      channelName: i18n.t('inbox:channels.updates'),
      title,
      body: i18n.t('surfaces:countdown.reminder'),
      data,
    };
  }

  /** Skips an unchanged countdown, so that one that the user dismissed stays dismissed. */
  async function present(event: CountdownEvent): Promise<void> {
    const phase = getPhase(event);
    const countdown = buildCountdown(event);
    const json = JSON.stringify([phase, countdown]);
    if (presentedJsonById.get(event.id) === json) {
      return;
    }

    if (phase === 'running') {
      await service.display(countdown);
    } else {
      await remove(event.id);
    }
    if (phase === 'scheduled') {
      await service.scheduleReminder(
        buildReminder(countdown),
        countdown.startAt - service.maxDurationMs,
      );
    }
    presentedJsonById.set(event.id, json);
  }

  function remove(eventId: string): Promise<void> {
    presentedJsonById.delete(eventId);
    return service.remove(getCountdownId(eventId));
  }

  return { getPhase, present, remove };
}
