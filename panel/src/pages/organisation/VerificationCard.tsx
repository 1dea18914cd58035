import { Text, Timeline } from '@mantine/core';
import { BadgeCheck, Check, Hourglass } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { OrganisationResponse } from '../../api/generated';
import { SectionCard } from '../../components/SectionCard';
import { StatusTag } from '../../components/StatusTag';

const STEPS = ['register', 'review', 'publish'] as const;

/** Without `organisation`, no step is complete yet. */
export function VerificationCard({
  organisation,
}: {
  organisation?: OrganisationResponse;
}) {
  const { t } = useTranslation('organisation');
  const completedStepCount = organisation?.verified
    ? STEPS.length
    : Number(Boolean(organisation));
  const statusTag = organisation?.verified ? (
    <StatusTag tone="success" icon={BadgeCheck}>
      {t('verification.verified')}
    </StatusTag>
  ) : (
    <StatusTag tone="warning" icon={Hourglass}>
      {t('verification.waiting')}
    </StatusTag>
  );

  return (
    <SectionCard
      title={t('verification.title')}
      action={organisation && statusTag}
    >
      <Timeline active={completedStepCount - 1} bulletSize={26} lineWidth={2}>
        {STEPS.map((step, index) => (
          <Timeline.Item
            key={step}
            title={t(`verification.${step}.title`)}
            bullet={
              index < completedStepCount ? (
                <Check size={14} />
              ) : (
                <Text size="xs" fw={600}>
                  {index + 1}
                </Text>
              )
            }
          >
            <Text size="xs" c="dimmed">
              {t(`verification.${step}.caption`)}
            </Text>
          </Timeline.Item>
        ))}
      </Timeline>
    </SectionCard>
  );
}
