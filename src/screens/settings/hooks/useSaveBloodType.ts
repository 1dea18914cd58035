import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { setBloodTypeMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { showToast } from '../../../components/showToast';

export function useSaveBloodType({
  onSaved,
  isErrorHandled,
}: {
  onSaved: () => void;
  isErrorHandled?: boolean;
}) {
  const { t } = useTranslation('settings');

  return useMutation({
    ...setBloodTypeMutation(),
    meta: { invalidates: ['me', 'blood'], isErrorHandled },
    onSuccess() {
      onSaved();
      showToast({ message: t('bloodType.saved') });
    },
  });
}
