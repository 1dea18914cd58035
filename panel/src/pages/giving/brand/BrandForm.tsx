import { BRAND_CATEGORIES } from '@damla/common/giving';
import { SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { type ManagedBrandResponse, saveBrand } from '../../../api/generated';
import { zBrandSettings } from '../../../api/generated/zod.gen';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { showSuccessToast } from '../../../components/showToast';
import { Form } from '../../../forms/Form';
import { SelectField } from '../../../forms/SelectField';
import { TextField } from '../../../forms/TextField';
import { urlTextSchema } from '../../../forms/urlSchema';
import { useApiForm } from '../../../forms/useApiForm';
import { useCurrencyOptions } from '../../../forms/useCurrencyOptions';
import {
  createNumberTextSchema,
  parseNumberText,
} from '../../../forms/validation';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOrganisation } from '../../../session/useOrganisation';

const { shape } = zBrandSettings;

const brandSchema = zBrandSettings.extend({
  trackingBaseUrl: urlTextSchema.pipe(shape.trackingBaseUrl),
  commissionRatePct: createNumberTextSchema(shape.commissionRatePct.options[0]),
  sharePct: createNumberTextSchema(shape.sharePct.options[0]),
  payoutTermDays: createNumberTextSchema(shape.payoutTermDays),
});

const EXAMPLE_PRICE = 1000;

export function BrandForm({ brand }: { brand: ManagedBrandResponse | null }) {
  const { t } = useTranslation(['giving', 'common']);
  const { formatMoney } = useFormatters();
  const currencyOptions = useCurrencyOptions();
  const organisation = useOrganisation();
  const form = useApiForm({
    schema: brandSchema,
    defaultValues: {
      name: brand?.name ?? organisation.name,
      category: brand?.category ?? 'other',
      trackingBaseUrl: brand?.trackingBaseUrl ?? organisation.websiteUrl ?? '',
      currency: brand?.currency ?? 'TRY',
      commissionRatePct: brand?.commissionRatePct ?? '',
      sharePct: brand?.sharePct ?? '',
      payoutTermDays: String(shape.payoutTermDays.parse(brand?.payoutTermDays)),
    },
    sendRequest: body =>
      saveBrand({ path: { organisation_id: organisation.id }, body }),
    invalidates: ['brands', 'products'],
    onSuccess: () => showSuccessToast(t('brand.saved')),
  });
  const isOwner = organisation.role === 'owner';
  const fieldProps = { control: form.control, disabled: !isOwner };
  const [currency, rateText, shareText] = form.watch([
    'currency',
    'commissionRatePct',
    'sharePct',
  ]);
  const exampleDonation =
    EXAMPLE_PRICE * parseFraction(rateText) * parseFraction(shareText);

  const fields = (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField {...fieldProps} name="name" label={t('brand.name')} />
        <SelectField
          {...fieldProps}
          name="category"
          label={t('brand.category')}
          data={BRAND_CATEGORIES.map(value => ({
            value,
            label: t(`common:brandCategories.${value}`),
          }))}
        />
      </SimpleGrid>
      <TextField
        {...fieldProps}
        name="trackingBaseUrl"
        inputMode="url"
        label={t('brand.link')}
        description={t('brand.linkHint')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField
          {...fieldProps}
          name="commissionRatePct"
          inputMode="decimal"
          label={t('brand.commissionRate')}
          description={t('brand.commissionRateHint')}
        />
        <TextField
          {...fieldProps}
          name="sharePct"
          inputMode="decimal"
          label={t('brand.share')}
          description={t('brand.shareHint')}
        />
        <SelectField
          {...fieldProps}
          name="currency"
          searchable
          label={t('brand.currency')}
          description={t('brand.currencyHint')}
          data={currencyOptions}
        />
        <TextField
          {...fieldProps}
          name="payoutTermDays"
          inputMode="numeric"
          label={t('brand.term')}
          description={t('brand.termHint')}
        />
      </SimpleGrid>
      {exampleDonation > 0 && (
        <NoticeBanner>
          {t('brand.example', {
            price: formatMoney(EXAMPLE_PRICE, currency),
            amount: formatMoney(exampleDonation, currency),
          })}
        </NoticeBanner>
      )}
    </>
  );

  return isOwner ? <Form form={form}>{fields}</Form> : fields;
}

function parseFraction(percentageText: string): number {
  return Number(parseNumberText(percentageText)) / 100;
}
