import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BloodRequestSummary } from '../../api/generated';
import {
  listAnsweredBloodRequestsInfiniteOptions,
  listOwnBloodRequestsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { BloodRequestCard } from '../../components/blood/BloodRequestCard';
import { EmptyState } from '../../components/EmptyState';
import { PaginatedList } from '../../components/PaginatedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOpenTab } from '../../components/useOpenTab';
import type { ScreenProps } from '../../routes';
import { HospitalIllustration } from './components/HospitalIllustration';

const SEGMENTS = ['own', 'answered'] as const;

export function BloodRequestHistoryScreen({
  navigation,
}: ScreenProps<'BloodRequestHistory'>) {
  const { t } = useTranslation('blood');
  const openTab = useOpenTab();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('own');
  const requestsQuery = usePaginatedQuery(
    segment === 'own'
      ? listOwnBloodRequestsInfiniteOptions()
      : listAnsweredBloodRequestsInfiniteOptions(),
  );
  const emptyActions = {
    own: {
      label: t('actions.create'),
      requiresNetwork: true,
      onPress: () => navigation.navigate('BloodRequestForm'),
    },
    answered: {
      label: t('actions.seeOpenCalls'),
      onPress: () => openTab('Blood'),
    },
  };

  return (
    <ScreenLayout title={t('history.title')}>
      <PaginatedList
        query={requestsQuery}
        header={
          <SegmentedControl
            value={segment}
            onChange={setSegment}
            options={SEGMENTS.map(value => ({
              value,
              label: t(`history.${value}.label`),
            }))}
          />
        }
        renderItem={renderRequestCard}
        emptyState={
          <EmptyState
            illustration={<HospitalIllustration />}
            title={t(`history.${segment}.emptyTitle`)}
            message={t(`history.${segment}.emptyMessage`)}
            action={emptyActions[segment]}
          />
        }
      />
    </ScreenLayout>
  );
}

function renderRequestCard(request: BloodRequestSummary) {
  return <BloodRequestCard request={request} />;
}
