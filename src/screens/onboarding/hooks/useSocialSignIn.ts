import { joinNameParts } from '@damla/common/personNames';
import { useLanguage } from '@damla/common/useLanguage';
import { useMutation } from '@tanstack/react-query';
import { createOauthNonce, signInWithOauth } from '../../../api/generated';
import { useAuth } from '../../../auth/useAuth';
import { type SocialProvider, useServices } from '../../../services';

/** Google's library does not accept a nonce. */
async function fetchNonce(
  provider: SocialProvider,
): Promise<string | undefined> {
  return provider === 'apple'
    ? (await createOauthNonce()).data.nonce
    : undefined;
}

/** A mutation that signs in with a provider. Cancelling its dialog is not an error. */
export function useSocialSignIn() {
  const { socialSignIn } = useServices();
  const { signIn } = useAuth();
  const locale = useLanguage();

  return useMutation({
    async mutationFn(provider: SocialProvider) {
      const result = await socialSignIn.signIn(
        provider,
        await fetchNonce(provider),
      );
      if (result.status === 'cancelled') {
        return;
      }
      const { data } = await signInWithOauth({
        body: {
          ...result.credentials,
          displayName: joinNameParts(result.nameParts, locale),
          locale,
        },
      });
      await signIn(data.sessionToken);
    },
  });
}
