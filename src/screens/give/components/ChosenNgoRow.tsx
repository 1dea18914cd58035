import { useQuery } from '@tanstack/react-query';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getGivingSummaryOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { InfoRow } from '../../../components/InfoRow';
import { Monogram } from '../../../components/Monogram';
import { TextLink } from '../../../components/TextLink';
import { NgoPickerSheet } from './NgoPickerSheet';

export function ChosenNgoRow() {
  const { t } = useTranslation('give');
  const hasNgo = Boolean(useCurrentUser().chosenNgoId);
  const ngo = useQuery(getGivingSummaryOptions()).data?.ngo;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <InfoRow
        icon={ngo?.logoUrl ? undefined : HeartHandshake}
        tone={hasNgo ? 'success' : 'brand'}
        leading={ngo && <Monogram name={ngo.name} imageUrl={ngo.logoUrl} />}
        title={ngo?.name ?? t(hasNgo ? 'ngo.unnamed' : 'ngo.noneTitle')}
        subtitle={t(hasNgo ? 'ngo.receives' : 'ngo.noneMessage')}
        action={
          <TextLink
            label={t(hasNgo ? 'ngo.change' : 'ngo.choose')}
            aria-label={t(hasNgo ? 'ngo.changeLabel' : 'ngo.pickerTitle')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <NgoPickerSheet
          message={t(
            hasNgo ? 'ngo.pickerMessage' : 'guide.steps.choose.message',
          )}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
