import { Center, Loader } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { toApiError } from '@damla/common/api/ApiError';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { getMeOptions } from '../api/generated/@tanstack/react-query.gen';
import { useLiveUpdates } from '../api/useLiveUpdates';
import { ErrorState } from '../components/ErrorState';
import { getOrganisationsOptions } from '../session/sessionQueries';
import { SessionContext } from '../session/useSession';

function LiveOutlet() {
  useLiveUpdates();
  return <Outlet />;
}

/** Renders its routes once the user and their organisations have loaded. */
export function SessionLayout() {
  const { t } = useTranslation('components');
  const userQuery = useQuery(getMeOptions());
  const organisationsQuery = useQuery(getOrganisationsOptions());

  if (userQuery.data && organisationsQuery.data) {
    return (
      <SessionContext
        value={{
          user: userQuery.data,
          organisations: organisationsQuery.data,
        }}
      >
        <LiveOutlet />
      </SessionContext>
    );
  }

  const error = userQuery.error ?? organisationsQuery.error;
  // After a 401 the sign-in page is already loading.
  const hasFailed = error && toApiError(error).status !== 401;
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
