import { useLanguage } from '@damla/common/useLanguage';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { createProposal, type GrantResponse } from '../../../api/generated';
import { zProposalCreate } from '../../../api/generated/zod.gen';
import { FormDialog } from '../../../forms/FormDialog';
import { LANGUAGE_OPTIONS } from '../../../forms/languageOptions';
import { SelectField } from '../../../forms/SelectField';
import { TextField } from '../../../forms/TextField';
import { useApiForm } from '../../../forms/useApiForm';
import { useNewItemId } from '../../../forms/useNewItemId';
import {
  useOrganisationParameter,
  useOrganisationPath,
} from '../../../session/useOrganisation';
import { useGrantOptions } from './useGrantOptions';

export function NewProposalDialog({
  grant,
  onClose,
}: {
  grant?: GrantResponse;
  onClose: () => void;
}) {
  const { t } = useTranslation('proposals');
  const navigate = useNavigate();
  const getPath = useOrganisationPath();
  const path = useOrganisationParameter();
  const id = useNewItemId();
  const form = useApiForm({
    schema: zProposalCreate,
    defaultValues: {
      id,
      title: '',
      language: useLanguage(),
      grantId: grant?.id ?? null,
    },
    sendRequest: body => createProposal({ path, body }),
    invalidates: ['proposals', 'grants'],
    onSuccess: () => navigate(getPath(`proposals/${id}`)),
  });
  const { control } = form;

  return (
    <FormDialog
      form={form}
      title={t('create.title')}
      submitLabel={t('create.action')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        description={t('create.titleHint')}
        data-autofocus
      />
      <SelectField
        control={control}
        name="grantId"
        allowDeselect
        label={t('grant.label')}
        placeholder={t('grant.none')}
        description={t('grant.hint')}
        data={useGrantOptions(grant)}
      />
      <SelectField
        control={control}
        name="language"
        label={t('create.language')}
        description={t('create.languageHint')}
        data={LANGUAGE_OPTIONS}
      />
    </FormDialog>
  );
}
