import { APPLICATION_STATUS_TONES } from '@damla/common/applicationTones';
import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { Column } from '../../../components/DataTable';
import { OpportunityCell } from '../../../components/opportunities/OpportunityCell';
import { StatusTag } from '../../../components/StatusTag';
import { useFormatters } from '../../../i18n/useFormatters';
import { ApplicantCell } from './ApplicantCell';
import { DecisionButtons } from './DecisionButtons';
import type { Application } from './decisions';

export function useApplicantColumns({
  hasListingColumn,
}: {
  hasListingColumn: boolean;
}): Column<Application>[] {
  const { t } = useTranslation(['applicants', 'opportunities', 'common']);
  const { formatElapsedTime } = useFormatters();
  const listingColumn: Column<Application> = {
    header: t('opportunities:listings.name'),
    renderCell: ({ listing }) => (
      <OpportunityCell kind="listings" opportunity={listing} />
    ),
  };

  return [
    {
      header: t('applicant'),
      renderCell: application => <ApplicantCell application={application} />,
    },
    ...(hasListingColumn ? [listingColumn] : []),
    {
      header: t('opportunities:status'),
      isCompact: true,
      renderCell: ({ status, appliedAt }) => (
        <Stack gap={2} align="flex-start">
          <StatusTag tone={APPLICATION_STATUS_TONES[status]}>
            {t(`common:applicationStatuses.${status}`)}
          </StatusTag>
          {status === 'pending' && (
            <Text size="xs" c="dimmed">
              {formatElapsedTime(appliedAt)}
            </Text>
          )}
        </Stack>
      ),
    },
    {
      renderCell: application => <DecisionButtons application={application} />,
    },
  ];
}
