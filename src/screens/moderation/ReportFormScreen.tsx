import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ContentReportCreate, ReportReason } from '../../api/generated';
import { reportContentMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zContentReportCreate } from '../../api/generated/zod.gen';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { OptionCard } from '../../components/OptionCard';
import { RadioGroup } from '../../components/pickers/RadioGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionHeader } from '../../components/SectionHeader';
import { showToast } from '../../components/showToast';
import { useCloseScreen } from '../../components/useCloseScreen';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import type { ScreenProps } from '../../routes';

const detailsSchema = zContentReportCreate.shape.details.unwrap().unwrap();

export function ReportFormScreen({ route }: ScreenProps<'ReportForm'>) {
  const { t } = useTranslation(['moderation', 'common']);
  const closeScreen = useCloseScreen();
  const { control, handleSubmit, formState } = useForm<ContentReportCreate>({
    defaultValues: { ...route.params, details: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });
  const { discardDialog, allowLeaving } = useDiscardConfirmation(
    Boolean(formState.dirtyFields.details),
  );
  const report = useMutation(reportContentMutation());

  function closeWithThanks() {
    showToast({ message: t('report.sent') });
    allowLeaving();
    closeScreen();
  }

  const submitForm = handleSubmit(body =>
    report.mutate({ body }, { onSuccess: closeWithThanks }),
  );

  return (
    <ScreenLayout
      title={t(`report.actions.${route.params.itemType}`)}
      isScrollable
      footer={
        <ActionButton
          label={t('report.submit')}
          requiresNetwork
          disabledReason={
            reasonField.value ? undefined : t('report.chooseReason')
          }
          isLoading={report.isPending}
          onPress={submitForm}
        />
      }
    >
      <SectionHeader title={t('report.reason')} />
      <RadioGroup label={t('report.reason')}>
        {Object.values(ReportReason).map(reason => (
          <OptionCard
            key={reason}
            title={t(`common:reportReasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </RadioGroup>
      <FormTextField
        control={control}
        name="details"
        label={t('report.details')}
        hint={t('report.privacy')}
        maxLength={detailsSchema.maxLength ?? undefined}
        hasCounter
        multiline
      />
      {discardDialog}
    </ScreenLayout>
  );
}
