import { Progress } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { NoticeBanner } from '../../../components/NoticeBanner';
import {
  getOccupancy,
  type Opportunity,
  type OpportunityKind,
} from '../../../components/opportunities/opportunity';
import { showSuccessToast } from '../../../components/showToast';
import { SplitLayout } from '../../../components/SplitLayout';
import { Form } from '../../../forms/Form';
import { useApiForm } from '../../../forms/useApiForm';
import { useOrganisationPath } from '../../../session/useOrganisation';
import { AboutFields } from './AboutFields';
import { CoverField } from './CoverField';
import { ListingFields } from './ListingFields';
import { LocationFields } from './LocationFields';
import {
  createOpportunitySchema,
  type OpportunityValues,
} from './opportunitySchema';
import { ParticipationFields } from './ParticipationFields';
import type { SaveDraft } from './saveOpportunity';
import { ScheduleFields } from './ScheduleFields';

const FIELD_ALIASES = {
  startAt: 'startDate',
  endAt: 'endTime',
  lat: 'position',
  lon: 'position',
  slots: 'capacity',
  file: 'cover',
} as const;

interface OpportunityFormProps {
  kind: OpportunityKind;
  defaultValues: OpportunityValues;
  saveDraft: SaveDraft;
  /** The listing or event being edited. */
  stored?: Opportunity;
}

export function OpportunityForm({
  kind,
  defaultValues,
  saveDraft,
  stored,
}: OpportunityFormProps) {
  const { t } = useTranslation('opportunities');
  const navigate = useNavigate();
  const getPath = useOrganisationPath();
  const [progress, setProgress] = useState(0);
  const form = useApiForm({
    schema: createOpportunitySchema(kind, t),
    defaultValues,
    sendRequest: draft => saveDraft(draft, setProgress),
    invalidates: [kind],
    fieldAliases: FIELD_ALIASES,
    onSuccess(ids) {
      setProgress(0);
      showSuccessToast(
        stored ? t('saved') : t(`${kind}.created`, { count: ids.length }),
      );
      navigate(getPath(ids.length === 1 ? `${kind}/${ids[0]}` : kind), {
        replace: true,
      });
    },
  });
  const hasParticipants =
    stored !== undefined && getOccupancy(stored).takenCount > 0;

  return (
    <Form
      form={form}
      submitLabel={stored ? undefined : t('publish')}
      progress={
        <Progress
          value={progress * 100}
          w={160}
          me="sm"
          animated
          aria-label={t('saving')}
        />
      }
      onCancel={() => navigate('..', { relative: 'path' })}
    >
      <SplitLayout
        aside={
          <>
            <ParticipationFields control={form.control} kind={kind}>
              {kind === 'listings' && (
                <ListingFields
                  control={form.control}
                  isEventLocked={hasParticipants}
                />
              )}
            </ParticipationFields>
            <CoverField control={form.control} />
          </>
        }
      >
        <AboutFields control={form.control} kind={kind} />
        <LocationFields control={form.control} />
        <ScheduleFields form={form} canRepeat={!stored} />
      </SplitLayout>
      {progress > 0 && !form.isSaving && (
        <NoticeBanner tone="warning">{t('partlySaved')}</NoticeBanner>
      )}
    </Form>
  );
}
