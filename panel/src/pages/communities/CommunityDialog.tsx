import { useTranslation } from 'react-i18next';
import {
  type CommunityResponse,
  createCommunity,
  updateCommunity,
} from '../../api/generated';
import { zCommunityCreate } from '../../api/generated/zod.gen';
import { showSuccessToast } from '../../components/showToast';
import { FormDialog } from '../../forms/FormDialog';
import { TextAreaField } from '../../forms/TextAreaField';
import { TextField } from '../../forms/TextField';
import { useApiForm } from '../../forms/useApiForm';
import { useItemSaver } from '../../forms/useItemSaver';
import { useOrganisationParameter } from '../../session/useOrganisation';

interface CommunityDialogProps {
  /** Absent for a new community. */
  community?: CommunityResponse;
  onClose: () => void;
}

export function CommunityDialog({ community, onClose }: CommunityDialogProps) {
  const { t } = useTranslation('communities');
  const path = useOrganisationParameter();
  const saveItem = useItemSaver(community?.id);
  const mode = community ? 'edit' : 'create';
  const form = useApiForm({
    schema: zCommunityCreate.omit({ id: true }),
    defaultValues: {
      name: community?.name ?? '',
      description: community?.description ?? '',
    },
    sendRequest: body =>
      saveItem({
        sendCreate: id => createCommunity({ path, body: { ...body, id } }),
        sendUpdate: id => updateCommunity({ path: { community_id: id }, body }),
      }),
    invalidates: ['communities'],
    onSuccess() {
      showSuccessToast(t(`${mode}.done`));
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t(`${mode}.title`)} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        description={t('nameHint')}
        autoComplete="off"
        data-autofocus
      />
      <TextAreaField
        control={form.control}
        name="description"
        label={t('description')}
      />
    </FormDialog>
  );
}
