import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { EventResponse } from '../../../api/generated';
import { getEventState } from '../../../components/events/eventState';
import { showToast } from '../../../components/showToast';
import { useRuntime } from '../../../runtimeContext';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { EventAction } from './EventAction';
import { SettingsDialog } from './SettingsDialog';

/** Renders nothing once the event has started or the user has checked in. */
export function CountdownAction({ event }: { event: EventResponse }) {
  const { t } = useTranslation('events');
  const { countdowns } = useRuntime();
  const now = useCurrentTime();
  const isActive = useStore(countdowns.store, ({ events }) =>
    events.some(({ id }) => id === event.id),
  );
  const [isDenied, setIsDenied] = useState(false);
  const hasStarted = Date.parse(event.startAt) <= now;
  const state = getEventState(event, now);
  if (hasStarted || state === 'checkedIn') {
    return null;
  }

  async function startCountdown() {
    const outcome = await countdowns.addEvent(event);
    if (outcome === 'denied') {
      setIsDenied(true);
    } else if (outcome !== 'finished') {
      showToast({
        tone: 'success',
        title: t(`countdown.${outcome}.title`),
        message: t(`countdown.${outcome}.message`),
      });
    }
  }

  async function stopCountdown() {
    await countdowns.removeEvent(event.id);
    showToast({ message: t('countdown.stopped') });
  }

  async function toggleCountdown() {
    try {
      await (isActive ? stopCountdown() : startCountdown());
    } catch {
      showToast({ tone: 'danger', message: t('countdown.failed') });
    }
  }

  return (
    <>
      <EventAction
        icon={isActive ? TimerOff : Timer}
        tone={isActive ? 'success' : 'brand'}
        label={t('countdown.action')}
        aria-label={t(isActive ? 'countdown.stop' : 'countdown.start')}
        disabledReason={
          state === 'registered' ? undefined : t('detail.needsTicket')
        }
        onPress={toggleCountdown}
      />
      <SettingsDialog
        permission="countdown"
        icon={Timer}
        isOpen={isDenied}
        onClose={() => setIsDenied(false)}
      />
    </>
  );
}
