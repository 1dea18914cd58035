import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FieldLayout } from '../../../components/FieldLayout';
import { BloodTypePicker } from '../../../components/pickers/BloodTypePicker';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScrollTarget } from '../../../components/ScrollTarget';
import { useOwnOpenRequests } from '../hooks/useOwnOpenRequests';
import type { RequestForm } from '../hooks/useRequestForm';
import { OpenRequestLimitNotice } from './OpenRequestLimitNotice';
import { RequestFields } from './RequestFields';

// The server enforces the limit; the warning only spares the user a form that it would refuse.
const MAX_OPEN_REQUESTS = 3;

interface RequestEntryStepProps {
  form: RequestForm;
  onContinue: () => void;
}

export function RequestEntryStep({ form, onContinue }: RequestEntryStepProps) {
  const { t } = useTranslation('blood');
  const isAtLimit = useOwnOpenRequests().length >= MAX_OPEN_REQUESTS;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'bloodType',
  });

  return (
    <ScreenLayout
      title={t('form.title')}
      isScrollable
      footer={
        <ActionButton
          label={t('form.review')}
          tone="danger"
          onPress={onContinue}
        />
      }
    >
      {isAtLimit && <OpenRequestLimitNotice tone="warning" />}
      <ScrollTarget ref={field.ref}>
        <FieldLayout
          label={t('form.bloodType')}
          error={fieldState.error?.message}
        >
          <BloodTypePicker value={field.value} onChange={field.onChange} />
        </FieldLayout>
      </ScrollTarget>
      <RequestFields form={form} />
    </ScreenLayout>
  );
}
