import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminUserResponse } from '../../api/generated';
import { listUsersInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { AccountCell, getAccountName } from '../../components/AccountCell';
import { ActionMenu } from '../../components/ActionMenu';
import type { Column } from '../../components/DataTable';
import { FilterChips } from '../../components/FilterChips';
import { NoResultsState } from '../../components/NoResultsState';
import { PageHeader } from '../../components/PageHeader';
import { PaginatedTable } from '../../components/PaginatedTable';
import { SearchField } from '../../components/SearchField';
import { StatusTag } from '../../components/StatusTag';
import { useUrlFilter } from '../../components/useUrlFilter';
import { useFormatters } from '../../i18n/useFormatters';
import { createSuspensionAction } from './suspensionAction';

const FILTERS = ['all', 'suspended'] as const;

function AccountTag({ user }: { user: AdminUserResponse }) {
  const { t } = useTranslation('admin');

  if (user.suspendedAt) {
    return <StatusTag tone="danger">{t('accounts.suspended')}</StatusTag>;
  }
  return (
    <StatusTag tone={user.isAdmin ? 'brand' : 'success'}>
      {t(user.isAdmin ? 'accounts.administrator' : 'accounts.active')}
    </StatusTag>
  );
}

function SuspensionMenu({ user }: { user: AdminUserResponse }) {
  const { t } = useTranslation('admin');
  const account = {
    id: user.id,
    name: getAccountName(user),
    isSuspended: user.suspendedAt !== null,
  };
  const isHidden = user.isAdmin && !account.isSuspended;
  return (
    <ActionMenu
      itemName={account.name}
      actions={[{ ...createSuspensionAction(account, t), isHidden }]}
    />
  );
}

export function AccountsPage() {
  const { t } = useTranslation(['admin', 'shell']);
  const { formatElapsedTime } = useFormatters();
  const [filter, setFilter] = useUrlFilter(FILTERS);
  const [searchText, setSearchText] = useState('');
  const suspended = filter === 'suspended' ? true : undefined;
  const usersQuery = usePaginatedQuery(
    listUsersInfiniteOptions({ query: { q: searchText, suspended } }),
  );
  const columns: Column<AdminUserResponse>[] = [
    {
      header: t('accounts.account'),
      renderCell: user => <AccountCell account={user} />,
    },
    {
      header: t('registered'),
      renderCell: user => formatElapsedTime(user.createdAt),
    },
    {
      header: t('accounts.status'),
      renderCell: user => <AccountTag user={user} />,
    },
    { renderCell: user => <SuspensionMenu user={user} /> },
  ];

  return (
    <>
      <PageHeader
        title={t('shell:pages.accounts')}
        description={t('accounts.description')}
      />
      <PaginatedTable
        label={t('shell:pages.accounts')}
        query={usersQuery}
        columns={columns}
        getRowKey={user => user.id}
        emptyState={<NoResultsState />}
        toolbar={
          <>
            <FilterChips
              options={FILTERS.map(value => ({
                value,
                label: t(`accounts.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
            <SearchField
              label={t('accounts.search')}
              onSearch={setSearchText}
            />
          </>
        }
      />
    </>
  );
}
