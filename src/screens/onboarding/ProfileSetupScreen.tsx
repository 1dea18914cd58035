import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { SignOutDialog } from '../../components/profile/SignOutDialog';
import { useProfileForm } from '../../components/profile/useProfileForm';
import type { ScreenProps } from '../../routes';
import { IllustratedHeading } from './components/IllustratedHeading';
import { StepLayout } from './components/StepLayout';

export function ProfileSetupScreen({
  navigation,
}: ScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation('onboarding');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const { control, saveProfile, isSaving } = useProfileForm({
    onSaved: () => navigation.navigate('BloodTypeStep'),
  });

  return (
    <StepLayout
      step="profile"
      headerAction={{
        label: t('profile.signOut'),
        onPress: () => setIsSignOutOpen(true),
      }}
      continueAction={{
        requiresNetwork: true,
        isLoading: isSaving,
        onPress: saveProfile,
      }}
    >
      <IllustratedHeading
        title={t('profile.title')}
        description={t('profile.description')}
      />
      <ProfileFields control={control} />
      <SignOutDialog
        isOpen={isSignOutOpen}
        message={t('profile.signOutMessage')}
        onCancel={() => setIsSignOutOpen(false)}
      />
    </StepLayout>
  );
}
