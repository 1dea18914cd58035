import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BloodType } from '../../api/generated';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { ActionButton } from '../../components/ActionButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { BloodTypePicker } from '../../components/pickers/BloodTypePicker';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { HealthConsentSection } from './components/HealthConsentSection';
import { useSaveBloodType } from './hooks/useSaveBloodType';

export function BloodTypeFormScreen() {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  // Until the user selects one, the picker follows the profile, which withdrawing consent can change.
  const [selectedType, setSelectedType] = useState<BloodType>();
  const bloodType = selectedType ?? user.bloodType;
  const isChanged = bloodType !== user.bloodType;
  const { discardDialog } = useDiscardConfirmation(isChanged);
  const clearSelection = () => setSelectedType(undefined);
  const { mutate, isPending } = useSaveBloodType({ onSaved: clearSelection });

  return (
    <ScreenLayout
      isScrollable
      title={t('bloodType.title')}
      footer={
        isChanged && (
          <ActionButton
            requiresNetwork
            label={t('save')}
            isLoading={isPending}
            onPress={() => mutate({ body: { bloodType, source: 'manual' } })}
          />
        )
      }
    >
      <ThemedText color="secondary">{t('bloodType.description')}</ThemedText>
      {user.bloodTypeSource === 'health' && (
        <NoticeBanner message={t('bloodType.fromHealth')} />
      )}
      <BloodTypePicker
        hasUnknownOption
        value={bloodType}
        onChange={setSelectedType}
      />
      <HealthConsentSection onImported={clearSelection} />
      {discardDialog}
    </ScreenLayout>
  );
}
