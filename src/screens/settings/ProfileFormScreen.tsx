import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { ScreenLayout } from '../../components/ScreenLayout';
import { showToast } from '../../components/showToast';
import { useCloseScreen } from '../../components/useCloseScreen';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';

export function ProfileFormScreen() {
  const { t } = useTranslation('settings');
  const closeScreen = useCloseScreen();
  const { control, saveProfile, isSaving } = useProfileForm({
    onSaved: closeForm,
  });
  const { isDirty } = useFormState({ control });
  const { discardDialog, allowLeaving } = useDiscardConfirmation(isDirty);

  function closeForm() {
    showToast({ message: t('profile.saved') });
    allowLeaving();
    closeScreen();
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
