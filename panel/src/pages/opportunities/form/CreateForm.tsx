import { useLanguage } from '@damla/common/useLanguage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Opportunity,
  OpportunityKind,
} from '../../../components/opportunities/opportunity';
import { OPPORTUNITY_APIS } from '../../../components/opportunities/opportunityApis';
import { PageHeader } from '../../../components/PageHeader';
import { getSelectedCity } from '../../../forms/citySchema';
import {
  getOrganisationPath,
  useOrganisation,
} from '../../../session/useOrganisation';
import { getBlankValues, getDuplicateValues } from './defaultValues';
import { OpportunityForm } from './OpportunityForm';
import { createPublisher } from './saveOpportunity';

/** `template` is the listing or event to duplicate. */
export function CreateForm({
  kind,
  template,
}: {
  kind: OpportunityKind;
  template?: Opportunity;
}) {
  const { t } = useTranslation(['opportunities', 'shell']);
  const language = useLanguage();
  const organisation = useOrganisation();
  const [saveDraft] = useState(() =>
    createPublisher(OPPORTUNITY_APIS[kind], organisation.id),
  );
  const defaultValues = template
    ? getDuplicateValues(template)
    : getBlankValues(getSelectedCity(organisation), language);

  return (
    <>
      <PageHeader
        title={t(`${kind}.create`)}
        breadcrumb={{
          label: t(`shell:pages.${kind}`),
          to: getOrganisationPath(organisation.id, kind),
        }}
      />
      <OpportunityForm
        kind={kind}
        defaultValues={defaultValues}
        saveDraft={saveDraft}
      />
    </>
  );
}
