import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createProduct,
  type ManagedBrandResponse,
  type ManagedProductResponse,
  updateProduct,
} from '../../../api/generated';
import { zProductFieldsInput } from '../../../api/generated/zod.gen';
import { showSuccessToast } from '../../../components/showToast';
import { FormDialog } from '../../../forms/FormDialog';
import { TextField } from '../../../forms/TextField';
import { useApiForm } from '../../../forms/useApiForm';
import { createNumberTextSchema } from '../../../forms/validation';
import { useFormatters } from '../../../i18n/useFormatters';

const { shape } = zProductFieldsInput;

const productSchema = zProductFieldsInput.extend({
  sku: z
    .string()
    .transform((text): string | null | undefined => text.trim() || null)
    .pipe(shape.sku),
  price: createNumberTextSchema(shape.price.options[0]),
  commissionRatePct: createNumberTextSchema(shape.commissionRatePct),
});

interface ProductDialogProps {
  brand: ManagedBrandResponse;
  /** Omitted for a new product. */
  product?: ManagedProductResponse;
  onClose: () => void;
}

export function ProductDialog({ brand, product, onClose }: ProductDialogProps) {
  const { t } = useTranslation('giving');
  const { formatPercent } = useFormatters();
  const path = { organisation_id: brand.orgId };
  const form = useApiForm({
    schema: productSchema,
    defaultValues: {
      name: product?.name ?? '',
      sku: product?.sku ?? '',
      price: product ? String(Number(product.price)) : '',
      commissionRatePct: product?.commissionRatePct ?? '',
    },
    sendRequest: body =>
      product
        ? updateProduct({ path: { ...path, product_id: product.id }, body })
        : createProduct({ path, body }),
    invalidates: ['products'],
    onSuccess() {
      showSuccessToast(t('products.saved'));
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormDialog
      form={form}
      title={t(product ? 'products.edit' : 'products.add')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('products.name')}
        data-autofocus
      />
      <TextField
        control={control}
        name="price"
        inputMode="decimal"
        label={t('products.price', { currency: brand.currency })}
      />
      <TextField
        control={control}
        name="sku"
        label={t('products.sku')}
        description={t('products.skuHint')}
      />
      <TextField
        control={control}
        name="commissionRatePct"
        inputMode="decimal"
        label={t('brand.commissionRate')}
        description={t('products.rateHint', {
          rate: formatPercent(brand.commissionRatePct),
        })}
      />
    </FormDialog>
  );
}
