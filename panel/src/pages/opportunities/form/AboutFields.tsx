import { SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Category } from '../../../api/generated';
import type { OpportunityKind } from '../../../components/opportunities/opportunity';
import { SectionCard } from '../../../components/SectionCard';
import { LANGUAGE_OPTIONS } from '../../../forms/languageOptions';
import { SelectField } from '../../../forms/SelectField';
import { TextAreaField } from '../../../forms/TextAreaField';
import { TextField } from '../../../forms/TextField';
import type { OpportunityControl } from './opportunitySchema';

export function AboutFields({
  control,
  kind,
}: {
  control: OpportunityControl;
  kind: OpportunityKind;
}) {
  const { t } = useTranslation(['opportunities', 'common']);
  const categoryOptions = Object.values(Category).map(value => ({
    value,
    label: t(`common:categories.${value}`),
  }));

  return (
    <SectionCard title={t('sections.about')}>
      <TextField control={control} name="title" label={t('fields.title')} />
      <TextAreaField
        control={control}
        name="description"
        label={t('fields.description')}
        description={t(`${kind}.descriptionHint`)}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <SelectField
          control={control}
          name="category"
          label={t('fields.category')}
          data={categoryOptions}
        />
        <SelectField
          control={control}
          name="language"
          label={t('fields.language')}
          data={LANGUAGE_OPTIONS}
        />
      </SimpleGrid>
    </SectionCard>
  );
}
