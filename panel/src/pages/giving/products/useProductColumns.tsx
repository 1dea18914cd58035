import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type {
  ManagedBrandResponse,
  ProductFieldsOutput,
} from '../../../api/generated';
import type { Column } from '../../../components/DataTable';
import { NameCell } from '../../../components/NameCell';
import { useFormatters } from '../../../i18n/useFormatters';

/** The columns that stored products and the rows of an import preview share. */
export function useProductColumns(
  brand: ManagedBrandResponse,
): Column<ProductFieldsOutput>[] {
  const { t } = useTranslation('giving');
  const { formatMoney, formatPercent } = useFormatters();

  return [
    {
      header: t('columns.product'),
      renderCell: ({ name, sku }) => (
        <NameCell shape="rounded" name={name} caption={sku} />
      ),
    },
    {
      header: t('columns.price'),
      align: 'end',
      renderCell: ({ price }) => formatMoney(price, brand.currency),
    },
    {
      header: t('columns.commission'),
      align: 'end',
      renderCell: ({ commissionRatePct }) =>
        commissionRatePct === null ? (
          <Text c="dimmed">
            {t('products.standardRate', {
              rate: formatPercent(brand.commissionRatePct),
            })}
          </Text>
        ) : (
          formatPercent(commissionRatePct)
        ),
    },
  ];
}
