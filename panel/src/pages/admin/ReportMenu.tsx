import { isolateText } from '@damla/common/bidi';
import { EyeOff, FlagOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  type ContentReportResponse,
  dismissReport,
  removeReportedContent,
} from '../../api/generated';
import { ActionMenu } from '../../components/ActionMenu';
import { createConfirmedAction } from '../../components/confirmDialog';
import { createSuspensionAction } from './suspensionAction';

const RESOLUTIONS = [
  {
    actionKey: 'dismiss',
    icon: FlagOff,
    isDestructive: false,
    sendResolution: dismissReport,
  },
  {
    actionKey: 'removeContent',
    icon: EyeOff,
    isDestructive: true,
    sendResolution: removeReportedContent,
  },
] as const;

export function ReportMenu({ report }: { report: ContentReportResponse }) {
  const { t } = useTranslation('admin');
  const { title, authorId, authorName, isAuthorSuspended } = report.item;
  const resolutions = report.status === 'open' ? RESOLUTIONS : [];

  const actions = resolutions.map(
    ({ actionKey, sendResolution, ...appearance }) =>
      createConfirmedAction({
        ...appearance,
        title: t(`${actionKey}.title`, { title: isolateText(title) }),
        message: t(`${actionKey}.message`),
        confirmLabel: t(`${actionKey}.action`),
        sendRequest: () => sendResolution({ path: { report_id: report.id } }),
        invalidates: ['reports'],
        successMessage: t(`${actionKey}.done`),
      }),
  );
  if (authorId) {
    actions.push(
      createSuspensionAction(
        {
          id: authorId,
          name: authorName ?? '',
          isSuspended: isAuthorSuspended,
        },
        t,
      ),
    );
  }

  return <ActionMenu itemName={title} actions={actions} />;
}
