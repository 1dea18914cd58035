import { getAvailableData } from '@damla/common/api/queryState';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../../components/events/useEvent';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { useOpenItem } from '../../../itemRoutes';

export function LinkedEventRow({ eventId }: { eventId: string }) {
  const { t } = useTranslation(['events', 'common']);
  const openItem = useOpenItem();
  const event = getAvailableData(useEvent(eventId));
  if (!event) {
    return null;
  }

  return (
    <GroupedCard>
      <ListRow
        icon={Ticket}
        title={t('linkedListing.title', { title: event.title })}
        subtitle={t(
          event.status === 'cancelled'
            ? 'common:errors.event_cancelled'
            : 'linkedListing.subtitle',
        )}
        onPress={() => openItem('event', eventId)}
      />
    </GroupedCard>
  );
}
