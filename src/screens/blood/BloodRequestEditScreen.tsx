import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { BloodRequestDetail } from '../../api/generated';
import { updateBloodRequestMutation } from '../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../components/ActionButton';
import { BloodTypeTile } from '../../components/blood/BloodTypeTile';
import { InfoRow } from '../../components/InfoRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { showToast } from '../../components/showToast';
import { useCloseScreen } from '../../components/useCloseScreen';
import type { ScreenProps } from '../../routes';
import { EditingError } from './components/EditingError';
import { FooterNotice } from './components/FooterNotice';
import { RequestFields } from './components/RequestFields';
import { RequestLoader } from './components/RequestLoader';
import { useRequestForm } from './hooks/useRequestForm';
import { toRequestBody } from './requestSchema';

export function BloodRequestEditScreen({
  route,
}: ScreenProps<'BloodRequestEdit'>) {
  const { t } = useTranslation('blood');

  return (
    <RequestLoader title={t('actions.edit')} requestId={route.params.requestId}>
      {request => <EditForm request={request} />}
    </RequestLoader>
  );
}

function EditForm({ request }: { request: BloodRequestDetail }) {
  const { t } = useTranslation('blood');
  const closeScreen = useCloseScreen();
  const form = useRequestForm(request);
  const update = useMutation({
    ...updateBloodRequestMutation(),
    meta: { invalidates: ['blood'], isErrorHandled: true },
  });

  function finishEditing() {
    showToast({ tone: 'success', message: t('edit.saved') });
    form.allowLeaving();
    closeScreen();
  }

  const saveChanges = form.handleSubmit(draft =>
    update.mutate(
      { path: { request_id: request.id }, body: toRequestBody(draft) },
      { onSuccess: finishEditing, onError: form.showFieldErrors },
    ),
  );

  return (
    <ScreenLayout
      title={t('actions.edit')}
      isScrollable
      footer={
        <>
          {update.isError && (
            <FooterNotice>
              <EditingError error={update.error} />
            </FooterNotice>
          )}
          <ActionButton
            label={t('edit.save')}
            tone="danger"
            requiresNetwork
            isLoading={update.isPending}
            onPress={saveChanges}
          />
        </>
      }
    >
      <InfoRow
        leading={<BloodTypeTile bloodType={request.bloodType} size={56} />}
        title={t('edit.fixedType')}
        subtitle={t('edit.fixedTypeHint')}
      />
      <RequestFields form={form} />
      {form.discardDialog}
    </ScreenLayout>
  );
}
