import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';
import { DiscardDialog } from './DiscardDialog';

/** While mounted, asks before the user opens another page, reloads or closes the tab. */
export function UnsavedChangesGuard() {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname,
  );
  useWindowEvent('beforeunload', event => event.preventDefault());

  return (
    <DiscardDialog
      isOpen={blocker.state === 'blocked'}
      onDiscard={() => blocker.proceed?.()}
      onKeep={() => blocker.reset?.()}
    />
  );
}
