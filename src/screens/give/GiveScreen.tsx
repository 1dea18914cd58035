import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import {
  getGivingSummaryOptions,
  listBrandsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { GroupedCard } from '../../components/GroupedCard';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { BrandGrid, BrandGridSkeleton } from './components/BrandGrid';
import { CompareButton } from './components/CompareButton';
import { GivingSummaryCard } from './components/GivingSummaryCard';
import { ShoppingIllustration } from './components/ShoppingIllustration';

const FEATURED_BRAND_COUNT = 6;

export function GiveScreen() {
  const { t } = useTranslation('give');
  const navigation = useNavigation();
  const summaryQuery = useQuery(getGivingSummaryOptions());
  const brandsQuery = useQuery(
    listBrandsOptions({ query: { limit: FEATURED_BRAND_COUNT } }),
  );
  const refetch = () =>
    Promise.all([summaryQuery.refetch(), brandsQuery.refetch()]);

  return (
    <TabScreenLayout isScrollable onRefresh={refetch}>
      <TabHeader
        title={t('home.title')}
        eyebrow={t('home.eyebrow')}
        actions={
          <IconButton
            variant="header"
            icon={ReceiptText}
            label={t('donations.title')}
            onPress={() => navigation.navigate('DonationList')}
          />
        }
      >
        <GivingSummaryCard summary={summaryQuery.data} />
      </TabHeader>
      <CompareButton />
      <SectionHeader
        title={t('brands.title')}
        action={{
          label: t('brands.viewAll'),
          onPress: () => navigation.navigate('BrandList'),
        }}
      />
      <QueryContent
        query={{ ...brandsQuery, refetch }}
        skeleton={<BrandGridSkeleton />}
      >
        {({ items: brands }) =>
          brands.length > 0 ? (
            <BrandGrid brands={brands} />
          ) : (
            <EmptyState
              illustration={<ShoppingIllustration />}
              title={t('brands.emptyTitle')}
              message={t('brands.emptyMessage')}
            />
          )
        }
      </QueryContent>
      <GroupedCard>
        <ListRow
          icon={Lightbulb}
          title={t('guide.title')}
          subtitle={t('guide.subtitle')}
          onPress={() => navigation.navigate('GivingGuide')}
        />
      </GroupedCard>
    </TabScreenLayout>
  );
}
