import { invalidateTags } from '@damla/common/api/invalidation';
import { findBestLanguage } from '@damla/common/languages';
import { noop, onlineManager } from '@tanstack/react-query';
import { updateMe } from '../api/generated';
import type { Cleanup } from '../auth/sessionTasks';
import type { AppRuntime } from '../runtime';

/** Keep the profile's `locale`, which the server writes mail in, equal to the app's language. */
export function startProfileLocaleSync({
  auth,
  i18n,
  queryClient,
}: AppRuntime): Cleanup {
  function sendLocale(): void {
    const locale = findBestLanguage([i18n.language]);
    if (
      onlineManager.isOnline() &&
      locale !== auth.store.getState().session?.user.locale
    ) {
      // After a failure, the next reconnection or launch sends it again.
      updateMe({ body: { locale } }).then(
        () => invalidateTags(queryClient, ['me']),
        noop,
      );
    }
  }

  sendLocale();
  i18n.on('languageChanged', sendLocale);
  const unsubscribe = onlineManager.subscribe(sendLocale);

  return () => {
    i18n.off('languageChanged', sendLocale);
    unsubscribe();
  };
}
