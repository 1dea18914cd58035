import { Box, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { OrganisationGrantResponse } from '../../../api/generated';
import type { Column } from '../../../components/DataTable';
import { TitleCell } from '../../../components/TitleCell';
import { useOrganisationPath } from '../../../session/useOrganisation';
import { DeadlineTag } from './DeadlineTag';
import { MainMatchReason } from './MatchReasons';
import { TrackingMenu } from './TrackingMenu';
import { useGrantTexts } from './useGrantTexts';

export function useDirectoryColumns(): Column<OrganisationGrantResponse>[] {
  const { t } = useTranslation('grants');
  const { formatAmountRange, formatDeadline } = useGrantTexts();
  const getPath = useOrganisationPath();

  return [
    {
      header: t('grant'),
      renderCell: grant => (
        <TitleCell
          title={grant.title}
          caption={
            grant.isPrivate ? `${grant.funder} · ${t('private')}` : grant.funder
          }
          to={getPath(`grants/${grant.id}`)}
        >
          <Box mt={6}>
            <MainMatchReason grant={grant} />
          </Box>
        </TitleCell>
      ),
    },
    { header: t('amount.label'), renderCell: formatAmountRange },
    {
      header: t('deadline.label'),
      isCompact: true,
      renderCell: grant => (
        <Stack gap={4} align="flex-start">
          <Text>{formatDeadline(grant)}</Text>
          <DeadlineTag grant={grant} />
        </Stack>
      ),
    },
    {
      align: 'end',
      renderCell: grant => <TrackingMenu grant={grant} size="xs" />,
    },
  ];
}
