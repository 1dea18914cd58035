import { toApiError } from '@damla/common/api/ApiError';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyToListingMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zApplicationCreate } from '../../api/generated/zod.gen';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useReplaceScreen } from '../../components/useReplaceScreen';
import type { ScreenProps } from '../../routes';
import { ListingSummaryCard } from './components/ListingSummaryCard';
import { OverlapWarning } from './components/OverlapWarning';
import { useListing } from './hooks/useListing';

const messageSchema = zApplicationCreate.shape.message.unwrap().unwrap();

export function ApplicationFormScreen({
  route,
}: ScreenProps<'ApplicationForm'>) {
  const { listingId } = route.params;
  const { t } = useTranslation('discover');
  const replaceScreen = useReplaceScreen();
  const listingQuery = useListing(listingId);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { message: '' },
  });
  const { discardDialog, allowLeaving } = useDiscardConfirmation(
    formState.isDirty,
  );
  const applyMutation = useMutation({
    ...applyToListingMutation(),
    meta: { invalidates: ['applications', 'listings', 'me'] },
  });

  function showConfirmation() {
    allowLeaving();
    replaceScreen('ApplicationSent', { listingId });
  }

  function confirmEarlierAttempt(error: unknown) {
    // A request that timed out may have succeeded on the server.
    if (toApiError(error).code === 'already_applied') {
      showConfirmation();
    }
  }

  const submitForm = handleSubmit(body =>
    applyMutation.mutate(
      { path: { listing_id: listingId }, body },
      { onSuccess: showConfirmation, onError: confirmEarlierAttempt },
    ),
  );

  return (
    <ScreenLayout
      title={t('application.title')}
      isScrollable
      footer={
        <ActionButton
          label={t('form.submit')}
          requiresNetwork
          isLoading={applyMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <QueryContent query={listingQuery}>
        {listing => (
          <>
            <ListingSummaryCard listing={listing} />
            {listing.overlappingListing && (
              <OverlapWarning acceptedListing={listing.overlappingListing} />
            )}
          </>
        )}
      </QueryContent>
      <FormTextField
        control={control}
        name="message"
        label={t('form.messageLabel')}
        placeholder={t('form.messagePlaceholder')}
        hint={t('form.privacy')}
        maxLength={messageSchema.maxLength ?? undefined}
        hasCounter
        multiline
      />
      {discardDialog}
    </ScreenLayout>
  );
}
