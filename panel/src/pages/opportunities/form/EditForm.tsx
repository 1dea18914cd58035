import { useTranslation } from 'react-i18next';
import {
  getKind,
  type Opportunity,
} from '../../../components/opportunities/opportunity';
import { OPPORTUNITY_APIS } from '../../../components/opportunities/opportunityApis';
import { PageHeader } from '../../../components/PageHeader';
import { getOrganisationPath } from '../../../session/useOrganisation';
import { getStoredValues } from './defaultValues';
import { OpportunityForm } from './OpportunityForm';
import { createEditor } from './saveOpportunity';

export function EditForm({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation('opportunities');
  const { id, orgId, title } = opportunity;
  const kind = getKind(opportunity);

  return (
    <>
      <PageHeader
        title={t(`${kind}.edit`)}
        description={t('editNotice')}
        breadcrumb={{
          label: title,
          to: getOrganisationPath(orgId, `${kind}/${id}`),
        }}
      />
      <OpportunityForm
        kind={kind}
        stored={opportunity}
        defaultValues={getStoredValues(opportunity)}
        saveDraft={createEditor(OPPORTUNITY_APIS[kind], opportunity)}
      />
    </>
  );
}
