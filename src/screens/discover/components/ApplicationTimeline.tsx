import { useTranslation } from 'react-i18next';
import type { ApplicationResponse } from '../../../api/generated';
import type { StatusStepProps } from '../../../components/StatusStep';
import { StatusTimeline } from '../../../components/StatusTimeline';
import { useFormatters } from '../../../i18n/useFormatters';
import { getExplanationKey } from '../applicationStatus';
import { getTimelineSteps } from '../timelineSteps';

export function ApplicationTimeline({
  application,
}: {
  application: ApplicationResponse;
}) {
  const { t } = useTranslation('discover');
  const { formatDateTime } = useFormatters();
  const steps = getTimelineSteps(application).map(
    ({ name, status, occurredAt }): StatusStepProps => {
      const date = occurredAt ? formatDateTime(occurredAt) : undefined;
      return {
        status,
        title: t(`application.steps.${name}`),
        subtitle:
          status === 'current'
            ? t(getExplanationKey(application.status, application.listing))
            : date,
      };
    },
  );

  return <StatusTimeline steps={steps} />;
}
