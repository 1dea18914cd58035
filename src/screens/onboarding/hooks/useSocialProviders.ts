import { useQuery } from '@tanstack/react-query';
import { getConfigOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { type SocialProvider, useServices } from '../../../services';

const SOCIAL_PROVIDERS: SocialProvider[] = ['apple', 'google'];

/** Return the providers that both the server and this device support. */
export function useSocialProviders(): SocialProvider[] {
  const { socialSignIn } = useServices();
  const { data: config } = useQuery(getConfigOptions());

  return SOCIAL_PROVIDERS.filter(
    provider =>
      config?.features[`${provider}SignIn`] &&
      socialSignIn.isAvailable(provider),
  );
}
