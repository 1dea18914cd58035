import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrganisationResponse } from '../../../api/generated';
import { chooseNgoMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { BottomSheet } from '../../../components/BottomSheet';
import { SearchField } from '../../../components/SearchField';
import { showToast } from '../../../components/showToast';
import { ThemedText } from '../../../components/ThemedText';
import { NgoOptions } from './NgoOptions';

interface NgoPickerSheetProps {
  message: string;
  /** Called once the server has saved the choice. */
  onChosen?: () => void;
  onClose: () => void;
}

export function NgoPickerSheet({
  message,
  onChosen,
  onClose,
}: NgoPickerSheetProps) {
  const { t } = useTranslation('give');
  const { chosenNgoId } = useCurrentUser();
  const [searchText, setSearchText] = useState('');
  const choiceMutation = useMutation({
    ...chooseNgoMutation(),
    meta: { invalidates: ['me', 'donations'] },
  });

  function chooseNgo(ngo: OrganisationResponse) {
    if (choiceMutation.isPending) {
      return;
    }
    choiceMutation.mutate(
      { body: { ngoId: ngo.id } },
      {
        onSuccess: () => {
          showToast({
            tone: 'success',
            message: t('ngo.chosen', { ngo: ngo.name }),
          });
          onClose();
          onChosen?.();
        },
      },
    );
  }

  return (
    <BottomSheet
      isOpen
      isTall
      title={t('ngo.pickerTitle')}
      header={
        <SearchField placeholder={t('ngo.search')} onSearch={setSearchText} />
      }
      onClose={onClose}
    >
      <ThemedText color="secondary">{message}</ThemedText>
      <NgoOptions
        searchText={searchText}
        selectedNgoId={
          choiceMutation.isPending
            ? choiceMutation.variables.body.ngoId
            : chosenNgoId
        }
        onSelect={chooseNgo}
      />
    </BottomSheet>
  );
}
