import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpportunityKind } from '../../../components/opportunities/opportunity';
import { SectionCard } from '../../../components/SectionCard';
import { TextField } from '../../../forms/TextField';
import type { OpportunityControl } from './opportunitySchema';

export function ParticipationFields({
  control,
  kind,
  children,
}: PropsWithChildren<{ control: OpportunityControl; kind: OpportunityKind }>) {
  const { t } = useTranslation('opportunities');

  return (
    <SectionCard title={t('sections.participation')}>
      <TextField
        control={control}
        name="capacity"
        label={t(`${kind}.capacity`)}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="points"
        label={t('fields.points')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="hours"
        label={t('fields.hours')}
        description={t('fields.hoursHint')}
        inputMode="decimal"
      />
      {children}
    </SectionCard>
  );
}
