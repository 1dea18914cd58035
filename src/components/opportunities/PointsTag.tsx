import { useTranslation } from 'react-i18next';
import { StatusTag } from '../StatusTag';

export function PointsTag({ points }: { points: number }) {
  const { t } = useTranslation('common');

  return (
    <StatusTag
      tone="brand"
      label={`+${t('units.points', { count: points })}`}
    />
  );
}
