import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createRandomUuid, v5 as createNameBasedUuid } from 'uuid';
import type { BloodRequestDetail } from '../../../api/generated';
import { createBloodRequestMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { useRequestForm } from '../hooks/useRequestForm';
import { type RequestDraft, toRequestBody } from '../requestSchema';
import { RequestEntryStep } from './RequestEntryStep';
import { RequestReviewStep } from './RequestReviewStep';

interface NewRequestFlowProps {
  /** The closed request that is being reposted. */
  source?: BloodRequestDetail;
  onPublished: (requestId: string) => void;
}

/** The form, then its review. */
export function NewRequestFlow({ source, onPublished }: NewRequestFlowProps) {
  const form = useRequestForm(source);
  const [formId] = useState(() => createRandomUuid());
  const [reviewedDraft, setReviewedDraft] = useState<RequestDraft>();
  const creation = useMutation({
    ...createBloodRequestMutation(),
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
    const body = toRequestBody(draft);
    // A retry repeats the id, and publishes once. A corrected draft gets a new
    // id, or the server would answer with the uncorrected request.
    const id = createNameBasedUuid(JSON.stringify(body), formId);
    creation.mutate(
      { body: { ...body, id } },
      {
        onSuccess(request) {
          form.allowLeaving();
          onPublished(request.id);
        },
        onError(error) {
          if (form.showFieldErrors(error)) {
            returnToForm();
          }
        },
      },
    );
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
