import { useTranslation } from 'react-i18next';
import type { FigureSeries } from '../../../api/generated';
import { useFormatters } from '../../../i18n/useFormatters';

export function useSeriesTexts() {
  const { t } = useTranslation('library');
  const { formatMoney, formatNumber } = useFormatters();

  return {
    getLabel: ({ metric, currency }: FigureSeries): string =>
      t(`metrics.${metric}.label`, { currency }),
    getDefinition: ({ metric }: FigureSeries): string =>
      t(`metrics.${metric}.definition`),
    formatValue: ({ currency }: FigureSeries, value: string): string =>
      currency ? formatMoney(value, currency) : formatNumber(value),
  };
}
