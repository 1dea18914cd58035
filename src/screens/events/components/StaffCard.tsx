import { useNavigation } from '@react-navigation/native';
import { usePrefetchQuery } from '@tanstack/react-query';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { useRuntime } from '../../../runtimeContext';

export function StaffCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  // Stores the attendee list while there is signal, for scanning without it.
  usePrefetchQuery(useRuntime().attendeeLists.getQueryOptions(eventId));

  return (
    <GroupedCard variant="raised">
      <ListRow
        icon={ScanQrCode}
        title={t('staff.title')}
        subtitle={t('staff.subtitle')}
        onPress={() => navigation.navigate('StaffCheckin', { eventId })}
      />
    </GroupedCard>
  );
}
