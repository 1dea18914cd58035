import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useOrganisationPath } from '../../session/useOrganisation';
import { PageHeader } from '../PageHeader';
import { getKind, type Opportunity } from './opportunity';
import { OpportunityMenu } from './OpportunityMenu';
import { PhaseTag } from './PhaseTag';

/** `children` are the buttons before the menu. */
export function OpportunityHeader({
  opportunity,
  children,
}: PropsWithChildren<{ opportunity: Opportunity }>) {
  const { t } = useTranslation('shell');
  const { formatSchedule } = useFormatters();
  const getPath = useOrganisationPath();
  const kind = getKind(opportunity);

  return (
    <PageHeader
      title={opportunity.title}
      breadcrumb={{
        label: t(`pages.${kind}`),
        to: getPath(kind),
        detail: formatSchedule(opportunity),
      }}
      tag={<PhaseTag opportunity={opportunity} />}
      actions={
        <>
          {children}
          <OpportunityMenu opportunity={opportunity} isInHeader />
        </>
      }
    />
  );
}
