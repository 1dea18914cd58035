import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { useAlertStatusLabel } from '../../../components/notifications/useAlertStatusLabel';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatters } from '../../../i18n/useFormatters';

export function AlertsSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { formatBloodType } = useFormatters();
  const { bloodType, healthConsent } = useCurrentUser();
  const alertStatusLabel = useAlertStatusLabel();

  return (
    <>
      <SectionHeader title={t('sections.alerts')} />
      <GroupedCard>
        <ListRow
          icon={Droplet}
          tone="danger"
          title={t('bloodType.title')}
          subtitle={t(healthConsent ? 'health.allowed' : 'health.notAllowed')}
          value={
            bloodType === 'unknown'
              ? t('bloodType.notSet')
              : formatBloodType(bloodType)
          }
          onPress={() => navigation.navigate('BloodTypeForm')}
        />
        <ListRow
          icon={Bell}
          title={t('notifications')}
          subtitle={alertStatusLabel}
          onPress={() => navigation.navigate('AlertPreferences')}
        />
      </GroupedCard>
    </>
  );
}
