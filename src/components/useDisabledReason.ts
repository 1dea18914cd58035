import { useIsOnline } from '@damla/common/api/useIsOnline';
import { useTranslation } from 'react-i18next';

export interface DisabledReasonProps {
  /** Disables the control and is displayed with it. */
  disabledReason?: string;
  /** Disables the control, with a reason, while the app is offline. */
  requiresNetwork?: boolean;
}

export function useDisabledReason({
  disabledReason,
  requiresNetwork,
}: DisabledReasonProps): string | undefined {
  const { t } = useTranslation('components');
  const isOnline = useIsOnline();
  if (disabledReason) {
    return disabledReason;
  }
  return requiresNetwork && !isOnline ? t('offline.actionDisabled') : undefined;
}
