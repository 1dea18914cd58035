import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import type { EventResponse } from '../../../api/generated';
import { SharePhotoButton } from '../../../components/events/SharePhotoButton';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { Monogram } from '../../../components/Monogram';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOpenItem } from '../../../itemRoutes';

export function EventFacts({ event }: { event: EventResponse }) {
  const { t } = useTranslation(['events', 'common']);
  const { formatHours } = useFormatters();
  const openItem = useOpenItem();
  const { organisation } = event;
  const isCancelled = event.status === 'cancelled';

  return (
    <GroupedCard>
      <ListRow
        leading={
          <Monogram name={organisation.name} imageUrl={organisation.logoUrl} />
        }
        title={organisation.name}
        subtitle={t('detail.organiser')}
        onPress={() => openItem('organisation', organisation.id)}
      />
      {!isCancelled && (
        <ListRow
          icon={Award}
          tone="warning"
          title={`${t('common:units.points', { count: event.points })} · ${formatHours(event.hours)}`}
          subtitle={t('detail.award')}
        />
      )}
      {!isCancelled && <SharePhotoButton variant="row" event={event} />}
    </GroupedCard>
  );
}
