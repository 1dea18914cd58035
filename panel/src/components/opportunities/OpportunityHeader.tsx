import { Button } from '@mantine/core';
import { Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormatters } from '../../i18n/useFormatters';
import { useOrganisationPath } from '../../session/useOrganisation';
import { PageHeader } from '../PageHeader';
import { formatSchedule } from './formatSchedule';
import { getKind, type Opportunity } from './opportunity';
import { OpportunityMenu } from './OpportunityMenu';
import { PhaseTag } from './PhaseTag';

/** `actions` precede the Edit button and the menu. */
export function OpportunityHeader({
  opportunity,
  actions,
  hasEditButton = true,
}: {
  opportunity: Opportunity;
  actions?: ReactNode;
  /** False moves Edit into the menu. */
  hasEditButton?: boolean;
}) {
  const { t } = useTranslation(['opportunities', 'shell']);
  const formatters = useFormatters();
  const getPath = useOrganisationPath();
  const kind = getKind(opportunity);

  return (
    <PageHeader
      title={opportunity.title}
      breadcrumb={{
        label: t(`shell:pages.${kind}`),
        to: getPath(kind),
        detail: formatSchedule(opportunity, formatters),
      }}
      tag={<PhaseTag opportunity={opportunity} />}
      actions={
        <>
          {actions}
          {hasEditButton && opportunity.status !== 'cancelled' && (
            <Button
              component={Link}
              to={getPath(`${kind}/${opportunity.id}/edit`)}
              variant="default"
              leftSection={<Pencil />}
            >
              {t('edit')}
            </Button>
          )}
          <OpportunityMenu
            opportunity={opportunity}
            isInHeader
            isEditHidden={hasEditButton}
          />
        </>
      }
    />
  );
}
