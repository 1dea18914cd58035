import { useNavigation } from '@react-navigation/native';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';

export function StaffTools({ eventId }: { eventId: string }) {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();

  return (
    <GroupedCard>
      <ListRow
        icon={Users}
        title={t('attendees.title')}
        subtitle={t('attendees.subtitle')}
        onPress={() => navigation.navigate('AttendeeList', { eventId })}
      />
      <ListRow
        icon={QrCode}
        title={t('code.title')}
        subtitle={t('code.subtitle')}
        onPress={() => navigation.navigate('CheckinCode', { eventId })}
      />
      <ListRow
        icon={Nfc}
        title={t('tags.title')}
        subtitle={t('tags.subtitle')}
        onPress={() => navigation.navigate('CheckinTags', { eventId })}
      />
    </GroupedCard>
  );
}
