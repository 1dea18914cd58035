import { useQuery } from '@tanstack/react-query';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { getDonationOptions } from '../../api/generated/@tanstack/react-query.gen';
import { ContentCard } from '../../components/ContentCard';
import { GroupedCard } from '../../components/GroupedCard';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionHeader } from '../../components/SectionHeader';
import type { ScreenProps } from '../../routes';
import { DonationCalculation } from './components/DonationCalculation';
import { DonationExplanations } from './components/DonationExplanations';
import { DonationHeading } from './components/DonationHeading';
import { DonationTimeline } from './components/DonationTimeline';

export function DonationDetailScreen({
  route,
  navigation,
}: ScreenProps<'DonationDetail'>) {
  const { t } = useTranslation('give');
  const donationQuery = useQuery(
    getDonationOptions({ path: { donation_id: route.params.donationId } }),
  );

  return (
    <ScreenLayout
      title={t('donation.title')}
      background="card"
      isScrollable
      onRefresh={donationQuery.refetch}
    >
      <QueryContent query={donationQuery}>
        {donation => (
          <>
            <DonationHeading donation={donation} />
            <DonationExplanations donation={donation} />
            <SectionHeader title={t('donation.timeline')} />
            <ContentCard>
              <DonationTimeline donation={donation} />
            </ContentCard>
            <DonationCalculation donation={donation} />
            <GroupedCard>
              <ListRow
                leading={
                  <Monogram
                    name={donation.ngo.name}
                    imageUrl={donation.ngo.logoUrl}
                  />
                }
                title={donation.ngo.name}
                onPress={() =>
                  navigation.navigate('OrganisationDetail', {
                    organisationId: donation.ngoId,
                  })
                }
              />
              <ListRow
                icon={Lightbulb}
                title={t('guide.title')}
                onPress={() => navigation.navigate('GivingGuide')}
              />
            </GroupedCard>
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
