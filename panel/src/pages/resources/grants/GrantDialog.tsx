import { Box, SimpleGrid, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import {
  Category,
  type GrantResponse,
  OrganisationType,
} from '../../../api/generated';
import { showSuccessToast } from '../../../components/showToast';
import { DateField } from '../../../forms/DateField';
import { FormDialog } from '../../../forms/FormDialog';
import { MultiSelectField } from '../../../forms/MultiSelectField';
import { SelectField } from '../../../forms/SelectField';
import { TextAreaField } from '../../../forms/TextAreaField';
import { TextField } from '../../../forms/TextField';
import { useApiForm } from '../../../forms/useApiForm';
import { useCurrencyOptions } from '../../../forms/useCurrencyOptions';
import { useItemSaver } from '../../../forms/useItemSaver';
import { getGrantFormValues, grantSchema } from './grantForm';
import { getGrantRequests } from './grantRequests';
import { useCountryOptions } from './useCountryOptions';

const NUMBER_FIELD_NAMES = [
  'minAmount',
  'maxAmount',
  'minCoFundingPct',
  'maxDurationMonths',
] as const;

interface GrantDialogProps {
  /** Omitted for a new grant. */
  grant?: GrantResponse;
  /** The owner of a private grant. Omitted for a curated one. */
  organisationId?: string;
  onSaved?: () => void;
  onClose: () => void;
}

export function GrantDialog({
  grant,
  organisationId,
  onSaved,
  onClose,
}: GrantDialogProps) {
  const { t } = useTranslation(['grants', 'common']);
  const saveItem = useItemSaver(grant?.id);
  const isCurated = !organisationId;
  const creationTitle = t(isCurated ? 'form.addCurated' : 'form.addPrivate');
  const form = useApiForm({
    schema: grantSchema,
    defaultValues: getGrantFormValues(grant),
    sendRequest: fields => saveItem(getGrantRequests(fields, organisationId)),
    invalidates: ['grants'],
    onSuccess() {
      showSuccessToast(t('form.saved'));
      onSaved?.();
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormDialog
      form={form}
      title={grant ? t('form.edit') : creationTitle}
      description={t(isCurated ? 'form.curatedHint' : 'form.privateHint')}
      isWide
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField
          control={control}
          name="title"
          label={t('form.title')}
          data-autofocus
        />
        <TextField control={control} name="funder" label={t('funder')} />
        <TextField
          control={control}
          name="url"
          inputMode="url"
          label={t(isCurated ? 'officialPage' : 'form.optionalUrl')}
        />
        <DateField
          control={control}
          name="deadline"
          label={t('deadline.label')}
          placeholder={t('deadline.rolling')}
          clearable
          clearButtonProps={{ 'aria-label': t('form.clearDeadline') }}
        />
      </SimpleGrid>
      <TextAreaField
        control={control}
        name="description"
        minRows={2}
        label={t('form.description')}
      />
      <Box>
        <Title order={3}>{t('conditions')}</Title>
        <Text size="xs" c="dimmed">
          {t('form.conditionsHint')}
        </Text>
      </Box>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <MultiSelectField
          control={control}
          name="themes"
          label={t('themes')}
          data={Object.values(Category).map(value => ({
            value,
            label: t(`common:categories.${value}`),
          }))}
        />
        <MultiSelectField
          control={control}
          name="organisationTypes"
          label={t('applicants')}
          data={Object.values(OrganisationType).map(value => ({
            value,
            label: t(`common:organisationTypes.${value}`),
          }))}
        />
        <MultiSelectField
          control={control}
          name="countryCodes"
          label={t('countries')}
          data={useCountryOptions()}
        />
        <SelectField
          control={control}
          name="currency"
          searchable
          label={t('currency')}
          data={useCurrencyOptions()}
        />
        {NUMBER_FIELD_NAMES.map(name => (
          <TextField
            key={name}
            control={control}
            name={name}
            inputMode="decimal"
            label={t(`form.${name}`)}
          />
        ))}
      </SimpleGrid>
      <TextAreaField
        control={control}
        name="eligibility"
        minRows={2}
        label={t('form.eligibility')}
      />
    </FormDialog>
  );
}
