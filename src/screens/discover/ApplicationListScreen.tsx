import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApplicationStatus } from '../../api/generated';
import { listApplicationsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { ApplicationsIllustration } from '../../components/illustrations/ApplicationsIllustration';
import { PaginatedList } from '../../components/PaginatedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOpenTab } from '../../components/useOpenTab';
import { ACTIVE_STATUSES } from './applicationStatus';
import { ApplicationCard } from './components/ApplicationCard';

const SEGMENTS = ['active', 'completed', 'closed'] as const;

type Segment = (typeof SEGMENTS)[number];

const SEGMENT_STATUSES: Record<Segment, ApplicationStatus[]> = {
  active: ACTIVE_STATUSES,
  completed: ['completed'],
  closed: ['rejected', 'withdrawn'],
};

export function ApplicationListScreen() {
  const { t } = useTranslation('discover');
  const openTab = useOpenTab();
  const [segment, setSegment] = useState<Segment>('active');
  const applicationsQuery = usePaginatedQuery(
    listApplicationsInfiniteOptions({
      query: { status: SEGMENT_STATUSES[segment] },
    }),
  );

  return (
    <ScreenLayout title={t('applications.title')}>
      <PaginatedList
        query={applicationsQuery}
        header={
          <SegmentedControl
            options={SEGMENTS.map(value => ({
              value,
              label: t(`applications.segments.${value}`),
            }))}
            value={segment}
            onChange={setSegment}
          />
        }
        renderItem={application => (
          <ApplicationCard application={application} />
        )}
        emptyState={
          <EmptyState
            illustration={<ApplicationsIllustration />}
            title={t('empty.title')}
            message={t(`applications.emptyMessages.${segment}`)}
            action={{
              label: t('empty.browse'),
              onPress: () => openTab('Discover'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
