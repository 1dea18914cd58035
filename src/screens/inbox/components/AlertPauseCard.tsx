import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  pauseAlertsMutation,
  resumeAlertsMutation,
} from '../../../api/generated/@tanstack/react-query.gen';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { ALERT_MUTATION_OPTIONS } from '../../../components/notifications/useAlertPreferences';
import { showToast } from '../../../components/showToast';
import { useFormatters } from '../../../i18n/useFormatters';
import { PauseDatePicker } from './PauseDatePicker';

export function AlertPauseCard({
  pausedUntil,
}: {
  pausedUntil: string | null;
}) {
  const { t } = useTranslation('inbox');
  const { formatCalendarDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pause = useMutation({
    ...pauseAlertsMutation(),
    ...ALERT_MUTATION_OPTIONS,
  });
  const resume = useMutation({
    ...resumeAlertsMutation(),
    ...ALERT_MUTATION_OPTIONS,
  });

  function startPause() {
    pause.mutate(
      { body: {} },
      { onSuccess: () => showToast({ message: t('pause.thanks') }) },
    );
  }

  function changeEndDate(date: Date) {
    setIsPickerOpen(false);
    pause.mutate({ body: { pausedUntil: date.toISOString() } });
  }

  if (!pausedUntil) {
    return (
      <GroupedCard>
        <ListRow
          icon={HandHeart}
          tone="danger"
          title={t('pause.start')}
          subtitle={t('pause.startHint')}
          requiresNetwork
          hasChevron={false}
          onPress={startPause}
        />
      </GroupedCard>
    );
  }

  return (
    <>
      <GroupedCard>
        <ListRow
          icon={CirclePause}
          tone="warning"
          title={t('status.paused', {
            date: formatCalendarDate(pausedUntil, undefined, 'full'),
          })}
          subtitle={t('pause.changeDate')}
          requiresNetwork
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          icon={BellRing}
          title={t('pause.resume')}
          requiresNetwork
          hasChevron={false}
          onPress={() => resume.mutate({})}
        />
      </GroupedCard>
      <PauseDatePicker
        open={isPickerOpen}
        date={new Date(pausedUntil)}
        onConfirm={changeEndDate}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}
