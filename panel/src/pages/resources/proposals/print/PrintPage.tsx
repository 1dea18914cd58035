import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Printer } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { getProposalDocumentOptions } from '../../../../api/generated/@tanstack/react-query.gen';
import { PageHeader } from '../../../../components/PageHeader';
import { QueryContent } from '../../../../components/QueryContent';
import { useOrganisationPath } from '../../../../session/useOrganisation';
import { useProposalParameters } from '../useProposalParameters';
import { DocumentSheet } from './DocumentSheet';

export function PrintPage() {
  const { t } = useTranslation('proposals');
  const getPath = useOrganisationPath();
  const path = useProposalParameters();
  // Without a cached copy, an outdated text can never be printed.
  const documentQuery = useQuery({
    ...getProposalDocumentOptions({ path }),
    gcTime: 0,
  });

  return (
    <QueryContent query={documentQuery}>
      {proposal => (
        <>
          <PageHeader
            title={proposal.title || t('untitled')}
            breadcrumb={{
              label: t('export.backToEditor'),
              to: getPath(`proposals/${path.proposal_id}`),
            }}
            actions={
              <Button leftSection={<Printer />} onClick={() => window.print()}>
                {t('export.print')}
              </Button>
            }
          />
          <DocumentSheet proposal={proposal} />
        </>
      )}
    </QueryContent>
  );
}
