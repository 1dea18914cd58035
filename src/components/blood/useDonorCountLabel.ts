import { useTranslation } from 'react-i18next';
import type { BloodRequestSummary } from '../../api/generated';

export function useDonorCountLabel({
  status,
  responderCount: count,
}: BloodRequestSummary): string {
  const { t } = useTranslation('blood');
  if (status !== 'open') {
    return t('donors.answered', { count });
  }
  return count > 0 ? t('donors.coming', { count }) : t('donors.noneYet');
}
