import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { useProfileSwitch } from '../hooks/useProfileSwitch';
import { ExportDataRow } from './ExportDataRow';

export function PrivacySection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const leaderboardSwitch = useProfileSwitch('showOnLeaderboards');

  return (
    <>
      <SectionHeader title={t('sections.privacy')} />
      <GroupedCard>
        <SwitchRow
          {...leaderboardSwitch}
          icon={Trophy}
          title={t('leaderboards.title')}
          subtitle={t(
            leaderboardSwitch.value
              ? 'leaderboards.visible'
              : 'leaderboards.hidden',
          )}
        />
        <ListRow
          icon={Ban}
          title={t('blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ExportDataRow />
      </GroupedCard>
    </>
  );
}
