import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setBloodTypeMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { NoticeBanner } from '../../components/NoticeBanner';
import { BloodTypePicker } from '../../components/pickers/BloodTypePicker';
import type { ScreenProps } from '../../routes';
import { IllustratedHeading } from './components/IllustratedHeading';
import { StepLayout } from './components/StepLayout';
import { BloodTypeIllustration } from './illustrations/BloodTypeIllustration';

export function BloodTypeStepScreen({
  navigation,
}: ScreenProps<'BloodTypeStep'>) {
  const { t } = useTranslation('onboarding');
  const savedBloodType = useCurrentUser().bloodType;
  const [bloodType, setBloodType] = useState(savedBloodType);
  const isChanged = bloodType !== savedBloodType;
  const bloodTypeMutation = useMutation({
    ...setBloodTypeMutation(),
    meta: { invalidates: ['me'] },
  });

  function openNextStep() {
    navigation.navigate('LocationStep');
  }

  function saveBloodType() {
    bloodTypeMutation.mutate(
      { body: { bloodType, source: 'manual' } },
      { onSuccess: openNextStep },
    );
  }

  return (
    <StepLayout
      step="bloodType"
      headerAction={{ label: t('steps.skip'), onPress: openNextStep }}
      continueAction={{
        requiresNetwork: isChanged,
        isLoading: bloodTypeMutation.isPending,
        onPress: isChanged ? saveBloodType : openNextStep,
      }}
    >
      <IllustratedHeading
        illustration={BloodTypeIllustration}
        title={t('bloodType.title')}
        description={t('bloodType.description')}
      />
      <BloodTypePicker
        hasUnknownOption
        value={bloodType}
        onChange={setBloodType}
      />
      <NoticeBanner
        tone="neutral"
        icon={ShieldCheck}
        message={t('bloodType.privacy')}
      />
    </StepLayout>
  );
}
