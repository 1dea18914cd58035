import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { EventResponse } from '../../../api/generated';
import { showToast } from '../../../components/showToast';
import { useRuntime } from '../../../runtimeContext';
import { EventAction } from './EventAction';
import { SettingsDialog } from './SettingsDialog';

export function CalendarAction({ event }: { event: EventResponse }) {
  const { t } = useTranslation('events');
  const { calendarSync, services } = useRuntime();
  const isAdded = useStore(calendarSync.store, ({ links }) =>
    links.some(link => link.eventId === event.id),
  );
  const [isDenied, setIsDenied] = useState(false);

  async function addToCalendar() {
    try {
      if ((await services.calendar.requestPermission()) !== 'granted') {
        setIsDenied(true);
        return;
      }
      const outcome = await calendarSync.addEvent(event);
      showToast({
        tone: 'success',
        title: t(`calendar.${outcome}`),
        message: t('calendar.reminders'),
      });
    } catch {
      showToast({ tone: 'danger', message: t('calendar.failed') });
    }
  }

  return (
    <>
      <EventAction
        icon={isAdded ? CalendarCheck : CalendarPlus}
        tone={isAdded ? 'success' : 'brand'}
        label={t('calendar.action')}
        aria-label={t(isAdded ? 'calendar.update' : 'calendar.add')}
        onPress={addToCalendar}
      />
      <SettingsDialog
        permission="calendar"
        icon={CalendarPlus}
        isOpen={isDenied}
        onClose={() => setIsDenied(false)}
      />
    </>
  );
}
