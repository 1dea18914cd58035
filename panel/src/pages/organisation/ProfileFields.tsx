import { SimpleGrid } from '@mantine/core';
import { GraduationCap, HeartHandshake, Store } from 'lucide-react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OrganisationType } from '../../api/generated';
import { CityField } from '../../forms/CityField';
import { OptionCardsField } from '../../forms/OptionCardsField';
import { TextAreaField } from '../../forms/TextAreaField';
import { TextField } from '../../forms/TextField';
import type { ProfileBody, ProfileValues } from './profileForm';

const TYPE_ICONS = { ngo: HeartHandshake, club: GraduationCap, brand: Store };

interface ProfileFieldsProps {
  control: Control<ProfileValues, unknown, ProfileBody>;
  /** Verification fixes the name and the type. */
  isVerified?: boolean;
}

export function ProfileFields({
  control,
  isVerified = false,
}: ProfileFieldsProps) {
  const { t } = useTranslation(['organisation', 'common']);
  const typeOptions = Object.values(OrganisationType).map(type => ({
    value: type,
    icon: TYPE_ICONS[type],
    title: t(`common:organisationTypes.${type}`),
    caption: t(`typeHints.${type}`),
  }));

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        description={t(
          isVerified
            ? 'common:errors.organisation_name_locked'
            : 'fields.nameHint',
        )}
        readOnly={isVerified}
        variant={isVerified ? 'filled' : 'default'}
        autoComplete="organization"
      />
      {!isVerified && (
        <OptionCardsField
          control={control}
          name="type"
          label={t('fields.type')}
          options={typeOptions}
        />
      )}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <CityField control={control} name="city" />
        <TextField
          control={control}
          name="websiteUrl"
          label={t('fields.website')}
          inputMode="url"
          autoComplete="url"
        />
      </SimpleGrid>
      <TextAreaField
        control={control}
        name="description"
        label={t('fields.description')}
        description={t('fields.descriptionHint')}
      />
    </>
  );
}
