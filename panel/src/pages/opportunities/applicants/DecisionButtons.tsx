import { isolateText } from '@damla/common/bidi';
import { Button, Flex } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../components/showToast';
import {
  type Application,
  DECISION_TAGS,
  getAvailableDecisions,
  sendDecision,
} from './decisions';
import { useDecisionDialog } from './useDecisionDialog';

/** Accepting takes one click. Rejecting and completing are final, so they ask first. */
export function DecisionButtons({ application }: { application: Application }) {
  const { t } = useTranslation('applicants');
  const openDecisionDialog = useDecisionDialog();
  const acceptance = useMutation({
    mutationFn: () => sendDecision([application], 'accepted'),
    meta: { invalidates: DECISION_TAGS },
    onSuccess: () =>
      showSuccessToast(
        t('accepted.done', {
          subject: isolateText(application.applicant.displayName),
        }),
      ),
  });

  return (
    <Flex
      role="group"
      aria-label={application.applicant.displayName}
      direction={{ base: 'row', xs: 'column', lg: 'row' }}
      gap={4}
      w="max-content"
      ms="auto"
    >
      {getAvailableDecisions(application).map(decision => (
        <Button
          key={decision}
          size="xs"
          variant={decision === 'rejected' ? 'subtle' : 'light'}
          color={decision === 'rejected' ? 'neutral' : 'brand'}
          loading={decision === 'accepted' && acceptance.isPending}
          onClick={() =>
            decision === 'accepted'
              ? acceptance.mutate()
              : openDecisionDialog([application], decision)
          }
        >
          {t(`${decision}.action`)}
        </Button>
      ))}
    </Flex>
  );
}
