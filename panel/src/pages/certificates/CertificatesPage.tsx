import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import {
  formatCertificateDates,
  formatVerifyCode,
} from '@damla/common/certificateText';
import { Button, Text } from '@mantine/core';
import { Award, Ban, Check } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { CertificateResponse } from '../../api/generated';
import { listIssuedCertificatesInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { NameCell } from '../../components/NameCell';
import { NoResultsState } from '../../components/NoResultsState';
import { PageHeader } from '../../components/PageHeader';
import { PaginatedTable } from '../../components/PaginatedTable';
import { SearchField } from '../../components/SearchField';
import { StatusTag } from '../../components/StatusTag';
import { useFormatters } from '../../i18n/useFormatters';
import {
  getOrganisationPath,
  useOrganisation,
} from '../../session/useOrganisation';
import { CertificateMenu } from './CertificateMenu';

function useCertificateColumns(): Column<CertificateResponse>[] {
  const { t } = useTranslation('certificates');
  const formatters = useFormatters();

  return [
    {
      header: t('holder'),
      renderCell: ({ holderName }) => <NameCell name={holderName} />,
    },
    {
      header: t('work'),
      renderCell: certificate => (
        <>
          <Text>
            <bdi>{certificate.title}</bdi>
          </Text>
          <Text size="xs" c="dimmed">
            {formatCertificateDates(certificate, formatters)} ·{' '}
            {formatters.formatHours(certificate.hours)}
          </Text>
        </>
      ),
    },
    {
      header: t('code'),
      isSecondary: true,
      renderCell: ({ verifyCode }) =>
        formatters.formatLeftToRight(formatVerifyCode(verifyCode)),
    },
    {
      header: t('status'),
      renderCell: ({ revoked }) => (
        <StatusTag
          tone={revoked ? 'danger' : 'success'}
          icon={revoked ? Ban : Check}
        >
          {t(revoked ? 'revoked' : 'valid')}
        </StatusTag>
      ),
    },
    {
      renderCell: certificate => <CertificateMenu certificate={certificate} />,
    },
  ];
}

export function CertificatesPage() {
  const { t } = useTranslation(['certificates', 'shell']);
  const { id } = useOrganisation();
  const [searchText, setSearchText] = useState('');
  const query = usePaginatedQuery(
    listIssuedCertificatesInfiniteOptions({
      path: { organisation_id: id },
      query: { q: searchText },
    }),
  );
  const columns = useCertificateColumns();
  const title = t('shell:pages.certificates');
  const emptyState = searchText ? (
    <NoResultsState />
  ) : (
    <EmptyState
      icon={Award}
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={
        <Button
          component={Link}
          to={getOrganisationPath(id, 'applicants?filter=accepted')}
          variant="default"
        >
          {t('emptyAction')}
        </Button>
      }
    />
  );

  return (
    <>
      <PageHeader title={title} description={t('description')} />
      <PaginatedTable
        label={title}
        query={query}
        columns={columns}
        getRowKey={certificate => certificate.id}
        toolbar={<SearchField label={t('search')} onSearch={setSearchText} />}
        emptyState={emptyState}
      />
    </>
  );
}
