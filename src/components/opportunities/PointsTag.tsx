import { useFormatters } from '../../i18n/useFormatters';
import { StatusTag } from '../StatusTag';

export function PointsTag({ points }: { points: number }) {
  const { formatPointsGain } = useFormatters();

  return <StatusTag tone="brand" label={formatPointsGain(points)} />;
}
