import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import {
  getGrantOptions,
  listProposalsOptions,
} from '../../../api/generated/@tanstack/react-query.gen';
import { QueryContent } from '../../../components/QueryContent';
import { SectionCard } from '../../../components/SectionCard';
import { SplitLayout } from '../../../components/SplitLayout';
import { TitleCell } from '../../../components/TitleCell';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  useOrganisationParameter,
  useOrganisationPath,
} from '../../../session/useOrganisation';
import { GrantDetails } from './GrantDetails';
import { GrantHeader } from './GrantHeader';
import { MatchReasons } from './MatchReasons';

function GrantProposals({ grantId }: { grantId: string }) {
  const { t } = useTranslation(['grants', 'proposals']);
  const { formatElapsedTime } = useFormatters();
  const getPath = useOrganisationPath();
  const { data } = useQuery(
    listProposalsOptions({
      path: useOrganisationParameter(),
      query: { grantId },
    }),
  );

  if (!data?.items.length) {
    return null;
  }
  return (
    <SectionCard title={t('proposals')}>
      {data.items.map(({ id, title, updatedAt }) => (
        <TitleCell
          key={id}
          title={title || t('proposals:untitled')}
          caption={formatElapsedTime(updatedAt)}
          to={getPath(`proposals/${id}`)}
        />
      ))}
    </SectionCard>
  );
}

export function GrantPage() {
  const { t } = useTranslation('grants');
  const { grantId = '' } = useParams();
  const path = { ...useOrganisationParameter(), grant_id: grantId };
  const grantQuery = useQuery(getGrantOptions({ path }));

  return (
    <QueryContent query={grantQuery}>
      {grant => (
        <>
          <GrantHeader grant={grant} />
          <SplitLayout
            aside={
              <>
                <SectionCard
                  title={t(
                    grant.match.isMatch ? 'match.title' : 'match.partialTitle',
                  )}
                >
                  <MatchReasons grant={grant} />
                </SectionCard>
                <GrantProposals grantId={grant.id} />
              </>
            }
          >
            <GrantDetails grant={grant} />
          </SplitLayout>
        </>
      )}
    </QueryContent>
  );
}
