import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';
import { SIGN_IN_PATH } from '../session/redirectToSignIn';
import { SessionEndedDialog } from '../session/SessionEndedDialog';
import { useSession } from '../session/useSession';
import { DiscardDialog } from './DiscardDialog';

/** While mounted, asks before a navigation, a reload or an ended session discards the page. */
export function UnsavedChangesGuard() {
  const { email } = useSession().user;
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname,
  );
  useWindowEvent('beforeunload', event => event.preventDefault());

  if (
    blocker.state === 'blocked' &&
    blocker.location.pathname.endsWith(SIGN_IN_PATH) &&
    email
  ) {
    return (
      <SessionEndedDialog
        email={email}
        onDiscard={blocker.proceed}
        onClose={blocker.reset}
      />
    );
  }
  return (
    <DiscardDialog
      isOpen={blocker.state === 'blocked'}
      onDiscard={() => blocker.proceed?.()}
      onKeep={() => blocker.reset?.()}
    />
  );
}
