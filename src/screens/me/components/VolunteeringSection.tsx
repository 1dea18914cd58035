import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import IdCard from 'lucide-react-native/icons/id-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { usePassDestination } from '../../../components/wallet/usePassDestination';

export function VolunteeringSection() {
  const { t } = useTranslation(['me', 'communities', 'wallet']);
  const navigation = useNavigation();
  const communityCount = useCurrentUser().communityIds.length;
  const passDestination = usePassDestination();

  return (
    <>
      <SectionHeader title={t('sections.volunteering')} />
      <GroupedCard>
        <ListRow
          icon={Users}
          tone="success"
          title={t('communities:title')}
          subtitle={
            communityCount > 0
              ? t('communities:joinedCount', { count: communityCount })
              : t('communities:description')
          }
          onPress={() => navigation.navigate('CommunityList')}
        />
        <ListRow
          icon={ClipboardList}
          title={t('applications.title')}
          subtitle={t('applications.description')}
          onPress={() => navigation.navigate('ApplicationList')}
        />
        <ListRow
          icon={Sparkles}
          tone="warning"
          title={t('points.title')}
          subtitle={t('points.description')}
          onPress={() => navigation.navigate('PointsHistory')}
        />
        {passDestination && (
          <ListRow
            icon={IdCard}
            title={t('wallet:card.title')}
            subtitle={t('wallet:card.description')}
            onPress={() => navigation.navigate('VolunteerCard')}
          />
        )}
      </GroupedCard>
    </>
  );
}
