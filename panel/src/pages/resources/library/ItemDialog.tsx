import { Checkbox, SimpleGrid, TagsInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../components/showToast';
import { FilePicker } from '../../../files/FilePicker';
import type { FileRules } from '../../../files/fileRules';
import { FormDialog } from '../../../forms/FormDialog';
import { TextField } from '../../../forms/TextField';
import { useFieldProps } from '../../../forms/useFieldProps';
import { type ItemFormTarget, useItemForm } from './useItemForm';

const DOCUMENT_RULES: FileRules = {
  extensions: ['pdf', 'docx', 'xlsx', 'pptx', 'odt', 'ods', 'csv', 'txt'],
  maxMegabytes: 20,
};

export function ItemDialog({
  target,
  onClose,
}: {
  target: ItemFormTarget;
  onClose: () => void;
}) {
  const { t } = useTranslation('library');
  const { form, uploadProgress } = useItemForm(target, () => {
    showSuccessToast(t('form.saved'));
    onClose();
  });
  const { control } = form;
  const fileField = useFieldProps(control, 'file');
  const tagsField = useFieldProps(control, 'tags');

  function pickFile(file: File): void {
    fileField.onChange(file);
    if (!form.getValues('title')) {
      form.setValue('title', file.name.replace(/\.\w+$/, ''), {
        shouldValidate: true,
      });
    }
  }

  return (
    <FormDialog
      form={form}
      title={t(target.item ? 'form.edit' : `form.add.${target.type}`)}
      onClose={onClose}
    >
      {target.type === 'link' && (
        <TextField
          control={control}
          name="url"
          inputMode="url"
          label={t('form.url')}
          data-autofocus
        />
      )}
      {target.type === 'file' && !target.item && (
        <FilePicker
          ref={fileField.ref}
          label={fileField.value?.name ?? t('form.file')}
          rules={DOCUMENT_RULES}
          onPick={pickFile}
          progress={form.isSaving ? uploadProgress : undefined}
          error={fileField.error}
        />
      )}
      <TextField control={control} name="title" label={t('form.title')} />
      <TextField
        control={control}
        name="source"
        label={t('form.source')}
        description={t('form.sourceHint')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField
          control={control}
          name="year"
          inputMode="numeric"
          label={t('form.year')}
        />
        <TextField control={control} name="licence" label={t('form.licence')} />
      </SimpleGrid>
      <TagsInput
        {...tagsField}
        label={t('form.tags')}
        description={t('form.tagsHint')}
        error={form.formState.errors.tags && t('form.tagsError')}
      />
      <Checkbox
        {...form.register('isShared')}
        label={t('form.isShared')}
        description={t('form.isSharedHint')}
      />
    </FormDialog>
  );
}
