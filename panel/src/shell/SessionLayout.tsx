import { Center, Loader } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { getMeOptions } from '../api/generated/@tanstack/react-query.gen';
import { isSessionRejected } from '../api/httpClient';
import { useLiveUpdates } from '../api/useLiveUpdates';
import { ErrorState } from '../components/ErrorState';
import { getOrganisationsOptions } from '../session/sessionQueries';
import { SessionContext } from '../session/useSession';

/** Renders its routes once the user and their organisations have loaded. */
export function SessionLayout() {
  const { t } = useTranslation('components');
  const userQuery = useQuery(getMeOptions());
  const organisationsQuery = useQuery(getOrganisationsOptions());

  useLiveUpdates(
    Boolean(userQuery.data) && !isSessionRejected(userQuery.error),
  );

  if (userQuery.data && organisationsQuery.data) {
    return (
      <SessionContext
        value={{
          user: userQuery.data,
          organisations: organisationsQuery.data,
        }}
      >
        <Outlet />
      </SessionContext>
    );
  }

  const error = userQuery.error ?? organisationsQuery.error;
  // After a 401 the sign-in page is already loading.
  const hasFailed = error && !isSessionRejected(error);
  return (
    <Center mih="100dvh">
      {hasFailed ? (
        <ErrorState
          error={error}
          onRetry={() =>
            Promise.all([userQuery.refetch(), organisationsQuery.refetch()])
          }
        />
      ) : (
        <Loader role="status" aria-label={t('loading')} />
      )}
    </Center>
  );
}
