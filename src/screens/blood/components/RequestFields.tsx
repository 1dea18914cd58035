import { useEffect } from 'react';
import { useController, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import { CityField } from '../../../components/pickers/CityField';
import { ScrollTarget } from '../../../components/ScrollTarget';
import type { RequestForm } from '../hooks/useRequestForm';
import { serverFields } from '../requestSchema';
import { DeadlineField } from './DeadlineField';
import { UnitsField } from './UnitsField';

/** Every field that can still be edited after publishing. */
export function RequestFields({ form }: { form: RequestForm }) {
  const { control, setFocus, refusedField } = form;
  const { t } = useTranslation('blood');
  const units = useController({ control, name: 'units' });
  const city = useController({ control, name: 'city' });

  // These fields mount again after the review step, so `setError` cannot focus one.
  useEffect(() => {
    if (refusedField) {
      setFocus(refusedField);
    }
  }, [refusedField, setFocus]);

  return (
    <>
      <UnitsField value={units.field.value} onChange={units.field.onChange} />
      <FormTextField
        control={control}
        name="hospitalName"
        label={t('form.hospitalName')}
        placeholder={t('form.hospitalNamePlaceholder')}
        maxLength={serverFields.hospitalName.maxLength ?? undefined}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('form.address')}
        placeholder={t('form.addressPlaceholder')}
        maxLength={serverFields.address.maxLength ?? undefined}
        autoCapitalize="words"
        autoComplete="off"
      />
      <CityField
        value={city.field.value}
        onChange={city.field.onChange}
        error={city.fieldState.error?.message}
      />
      <Controller
        control={control}
        name="neededBy"
        render={({ field, fieldState }) => (
          <ScrollTarget ref={field.ref}>
            <DeadlineField
              value={field.value}
              onChange={field.onChange}
              timeZone={city.field.value?.timeZone}
              error={fieldState.error?.message}
            />
          </ScrollTarget>
        )}
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('form.contactPhone')}
        hint={t('detail.phonePrivacy')}
        maxLength={serverFields.contactPhone.maxLength ?? undefined}
        inputMode="tel"
        autoComplete="tel"
        isLeftToRight
      />
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        hint={t('form.noteHint')}
        maxLength={serverFields.note.unwrap().unwrap().maxLength ?? undefined}
        hasCounter
        multiline
      />
    </>
  );
}
