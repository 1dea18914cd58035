import { isolateText } from '@damla/common/bidi';
import { Award, Check, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { openConfirmDialog } from '../../../components/confirmDialog';
import {
  type Application,
  type Decision,
  DECISION_TAGS,
  sendDecision,
} from './decisions';

export const DECISION_ICONS = {
  accepted: Check,
  completed: Award,
  rejected: X,
};

/** Return a function that asks before it sends `decision` for `applications`. */
export function useDecisionDialog(): (
  applications: Application[],
  decision: Decision,
  onSuccess?: () => void,
) => void {
  const { t } = useTranslation('applicants');

  return (applications, decision, onSuccess) => {
    const count = applications.length;
    const subject =
      count === 1
        ? isolateText(applications[0].applicant.displayName)
        : t('people', { count });
    openConfirmDialog({
      icon: DECISION_ICONS[decision],
      title: t(`${decision}.title`, { subject }),
      message: t(`${decision}.message`),
      confirmLabel: t(`${decision}.action`),
      isDestructive: decision === 'rejected',
      sendRequest: () => sendDecision(applications, decision),
      invalidates: DECISION_TAGS,
      successMessage: t(`${decision}.done`, { subject }),
      onSuccess,
    });
  };
}
