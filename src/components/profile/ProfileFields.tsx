import UserRound from 'lucide-react-native/icons/user-round';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldLayout } from '../FieldLayout';
import { FormTextField } from '../FormTextField';
import { CityField } from '../pickers/CityField';
import { SkillChips } from '../pickers/SkillChips';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ control }: Pick<ProfileForm, 'control'>) {
  const { t } = useTranslation('pickers');

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.nameLabel')}
        hint={t('profile.nameHint')}
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FieldLayout label={t('profile.skillsLabel')}>
        <Controller
          control={control}
          name="skills"
          render={({ field }) => (
            <SkillChips value={field.value} onChange={field.onChange} />
          )}
        />
      </FieldLayout>
    </>
  );
}
