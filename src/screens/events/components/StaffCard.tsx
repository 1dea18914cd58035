import { useNavigation } from '@react-navigation/native';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';

export function StaffCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();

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
