import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Anchor, Stack } from '@mantine/core';
import { BadgeCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminOrganisationResponse } from '../../api/generated';
import { listAllOrganisationsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { NameCell } from '../../components/NameCell';
import { NoResultsState } from '../../components/NoResultsState';
import { PageHeader } from '../../components/PageHeader';
import { PaginatedTable } from '../../components/PaginatedTable';
import { SearchField } from '../../components/SearchField';
import { UserText } from '../../components/UserText';
import { useUrlFilter } from '../../components/useUrlFilter';
import { useFormatters } from '../../i18n/useFormatters';
import { VerificationButton } from './VerificationButton';

const FILTERS = ['waiting', 'verified'] as const;

function useOrganisationColumns(): Column<AdminOrganisationResponse>[] {
  const { t } = useTranslation(['admin', 'common']);
  const { formatElapsedTime } = useFormatters();

  return [
    {
      header: t('verification.organisation'),
      renderCell: ({ name, logoUrl, type, cityName, description }) => (
        <Stack gap={6} py={4} maw={460}>
          <NameCell
            name={name}
            imageUrl={logoUrl}
            shape="rounded"
            caption={`${t(`common:organisationTypes.${type}`)} · ${cityName}`}
          />
          {description && <UserText text={description} />}
        </Stack>
      ),
    },
    {
      header: t('verification.contact'),
      renderCell: ({ ownerEmails, websiteUrl }) => (
        <Stack gap={2} align="flex-start">
          {ownerEmails.map(email => (
            <Anchor
              key={email}
              href={`mailto:${encodeURIComponent(email)}`}
              dir="ltr"
            >
              {email}
            </Anchor>
          ))}
          {websiteUrl && (
            <Anchor
              href={websiteUrl}
              target="_blank"
              rel="noreferrer"
              dir="ltr"
            >
              {new URL(websiteUrl).host}
            </Anchor>
          )}
        </Stack>
      ),
    },
    {
      header: t('registered'),
      isSecondary: true,
      renderCell: ({ createdAt }) => formatElapsedTime(createdAt),
    },
    {
      renderCell: organisation => (
        <VerificationButton organisation={organisation} />
      ),
    },
  ];
}

export function VerificationPage() {
  const { t } = useTranslation(['admin', 'shell']);
  const [filter, setFilter] = useUrlFilter(FILTERS);
  const [searchText, setSearchText] = useState('');
  const query = usePaginatedQuery(
    listAllOrganisationsInfiniteOptions({
      query: { verified: filter === 'verified', q: searchText },
    }),
  );
  const columns = useOrganisationColumns();
  const title = t('shell:pages.verification');
  const isWholeQueue = filter === 'waiting' && searchText === '';

  return (
    <>
      <PageHeader title={title} description={t('verification.description')} />
      <PaginatedTable
        label={title}
        query={query}
        columns={columns}
        getRowKey={organisation => organisation.id}
        emptyState={
          isWholeQueue ? (
            <EmptyState
              icon={BadgeCheck}
              title={t('verification.emptyTitle')}
              message={t('verification.emptyMessage')}
            />
          ) : (
            <NoResultsState />
          )
        }
        toolbar={
          <>
            <FilterChips
              options={FILTERS.map(value => ({
                value,
                label: t(`verification.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
            <SearchField
              label={t('verification.search')}
              onSearch={setSearchText}
            />
          </>
        }
      />
    </>
  );
}
