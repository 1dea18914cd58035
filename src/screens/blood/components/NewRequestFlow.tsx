import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { BloodRequestDetail } from '../../../api/generated';
import { useReplaceScreen } from '../../../components/useReplaceScreen';
import { useRequestForm } from '../hooks/useRequestForm';
import { createRequestPublisher } from '../requestPublisher';
import { type RequestDraft, toRequestBody } from '../requestSchema';
import { RequestEntryStep } from './RequestEntryStep';
import { RequestReviewStep } from './RequestReviewStep';

interface NewRequestFlowProps {
  /** The closed request that is being reposted. */
  source?: BloodRequestDetail;
}

/** The form, then its review. */
export function NewRequestFlow({ source }: NewRequestFlowProps) {
  const replaceScreen = useReplaceScreen();
  const form = useRequestForm(source);
  const [publishRequest] = useState(createRequestPublisher);
  const [reviewedDraft, setReviewedDraft] = useState<RequestDraft>();
  const creation = useMutation({
    mutationFn: publishRequest,
    meta: { invalidates: ['blood'], isErrorHandled: true },
  });

  function startReview(draft: RequestDraft) {
    creation.reset();
    setReviewedDraft(draft);
  }

  function returnToForm() {
    setReviewedDraft(undefined);
  }

  function publishDraft(draft: RequestDraft) {
    creation.mutate(toRequestBody(draft), {
      onSuccess(request) {
        form.allowLeaving();
        replaceScreen('BloodRequestPublished', { requestId: request.id });
      },
      onError(error) {
        if (form.showFieldErrors(error)) {
          returnToForm();
        }
      },
    });
  }

  return (
    <>
      {reviewedDraft ? (
        <RequestReviewStep
          draft={reviewedDraft}
          error={creation.error}
          isPublishing={creation.isPending}
          onPublish={() => publishDraft(reviewedDraft)}
          onEdit={returnToForm}
        />
      ) : (
        <RequestEntryStep
          form={form}
          onContinue={form.handleSubmit(startReview)}
        />
      )}
      {form.discardDialog}
    </>
  );
}
