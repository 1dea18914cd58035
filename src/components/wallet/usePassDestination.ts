import { useQuery } from '@tanstack/react-query';
import { DEVICE_QUERY_OPTIONS } from '../../api/deviceQueryOptions';
import { getConfigOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useServices, type WalletProvider } from '../../services';

/** `file` is a .pkpass download, which third-party wallet apps can open. */
export type PassDestination = WalletProvider | 'file';

/** Return where a pass can go with this device and this server, or null if nowhere. */
export function usePassDestination(): PassDestination | null {
  const { wallet } = useServices();
  const { data: config } = useQuery(getConfigOptions());
  const { data: provider } = useQuery({
    queryKey: ['walletProvider'],
    queryFn: wallet.getProvider,
    ...DEVICE_QUERY_OPTIONS,
  });

  if (!config || provider === undefined) {
    return null;
  }
  if (provider === 'google' && config.features.googleWallet) {
    return 'google';
  }
  if (!config.features.appleWallet) {
    return null;
  }
  return provider === 'apple' ? 'apple' : 'file';
}
