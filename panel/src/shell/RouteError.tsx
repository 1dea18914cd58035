import { Center } from '@mantine/core';
import { useRouteError } from 'react-router';
import { ErrorState } from '../components/ErrorState';

/** Retry reloads the document, since a deployment may have replaced the page's chunk. */
export function RouteError() {
  return (
    <Center mih="70dvh">
      <ErrorState
        error={useRouteError()}
        onRetry={() => window.location.reload()}
      />
    </Center>
  );
}
