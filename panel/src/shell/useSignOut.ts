import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useHref } from 'react-router';
import { signOut } from '../api/generated';
import { openConfirmDialog } from '../components/confirmDialog';
import { eraseLocalDrafts, hasLocalDrafts } from '../session/localDrafts';
import { SIGN_IN_PATH } from '../session/redirectToSignIn';
import { useSession } from '../session/useSession';

/** Return a function that signs out, after a question if that would erase unsaved drafts. */
export function useSignOut(): () => void {
  const { t } = useTranslation('shell');
  const { user } = useSession();
  const signInUrl = useHref(SIGN_IN_PATH);

  async function endSession(): Promise<void> {
    await signOut();
    eraseLocalDrafts(user.id);
    // Loading a new document leaves nothing of the session in memory.
    window.location.replace(signInUrl);
  }

  const mutation = useMutation({ mutationFn: endSession });

  return () =>
    hasLocalDrafts(user.id)
      ? openConfirmDialog({
          icon: LogOut,
          title: t('account.unsavedDrafts.title'),
          message: t('account.unsavedDrafts.message'),
          confirmLabel: t('account.signOut'),
          isDestructive: true,
          sendRequest: endSession,
          invalidates: [],
          successMessage: t('account.unsavedDrafts.done'),
        })
      : mutation.mutate();
}
