import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { ScreenLayout } from '../../components/ScreenLayout';
import { showToast } from '../../components/showToast';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import type { ScreenProps } from '../../routes';

export function ProfileFormScreen({ navigation }: ScreenProps<'ProfileForm'>) {
  const { t } = useTranslation('settings');
  const { control, saveProfile, isSaving } = useProfileForm({
    onSaved: closeForm,
  });
  const { isDirty } = useFormState({ control });
  const { discardDialog, allowLeaving } = useDiscardConfirmation(isDirty);

  function closeForm() {
    showToast({ message: t('profile.saved') });
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout
      isScrollable
      background="card"
      title={t('profile.title')}
      footer={
        <ActionButton
          requiresNetwork
          label={t('save')}
          isLoading={isSaving}
          onPress={saveProfile}
        />
      }
    >
      <ProfileFields control={control} />
      {discardDialog}
    </ScreenLayout>
  );
}
