import { toApiError } from '@damla/common/api/ApiError';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BloodRequestDetail } from '../../../api/generated';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { formatPhone } from '../phoneNumbers';
import {
  createRequestSchema,
  type RequestDraft,
  type RequestFormInput,
} from '../requestSchema';

// The server has fuller phone metadata, and its own clock.
const SERVER_VALIDATED_FIELDS = ['contactPhone', 'neededBy'] as const;

export type RequestForm = ReturnType<typeof useRequestForm>;

function toFormInput(request: BloodRequestDetail): RequestFormInput {
  return {
    bloodType: request.bloodType,
    units: request.units,
    hospitalName: request.hospitalName,
    address: request.address,
    city: request.cityDetails,
    neededBy: request.status === 'open' ? new Date(request.neededBy) : null,
    contactPhone: request.contactPhone ? formatPhone(request.contactPhone) : '',
    note: request.note,
  };
}

/** The state behind `RequestFields`: empty, or filled from `source` for an edit or a repost. */
export function useRequestForm(source?: BloodRequestDetail) {
  const { t } = useTranslation('blood');
  const emptyInput: RequestFormInput = {
    bloodType: null,
    units: 1,
    hospitalName: '',
    address: '',
    city: useCurrentUser().cityDetails,
    neededBy: null,
    contactPhone: '',
    note: '',
  };
  const { control, handleSubmit, setError, setFocus, formState } = useForm<
    RequestFormInput,
    unknown,
    RequestDraft
  >({
    resolver: zodResolver(createRequestSchema(t)),
    defaultValues: source ? toFormInput(source) : emptyInput,
  });

  /** Display the fields that the server refused. Returns false if `error` names none. */
  function showFieldErrors(error: unknown): boolean {
    const { fields } = toApiError(error);
    const refusedFields = SERVER_VALIDATED_FIELDS.filter(
      name => name in fields,
    );
    for (const name of refusedFields) {
      setError(name, { type: 'server', message: t(`form.errors.${name}`) });
    }
    return refusedFields.length > 0;
  }

  return {
    control,
    setFocus,
    handleSubmit,
    refusedField: SERVER_VALIDATED_FIELDS.find(
      name => formState.errors[name]?.type === 'server',
    ),
    showFieldErrors,
    ...useDiscardConfirmation(formState.isDirty),
  };
}
