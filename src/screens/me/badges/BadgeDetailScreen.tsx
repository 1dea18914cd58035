import { useBadges } from '../../../components/badges/useBadges';
import { LoadingState } from '../../../components/LoadingState';
import { NotFoundState } from '../../../components/NotFoundState';
import { QueryContent } from '../../../components/QueryContent';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Skeleton } from '../../../components/Skeleton';
import type { ScreenProps } from '../../../routes';
import { cornerRadii } from '../../../theme/cornerRadii';
import { BadgeAction } from './BadgeAction';
import { BadgeDetails } from './BadgeDetails';

export function BadgeDetailScreen({ route }: ScreenProps<'BadgeDetail'>) {
  const { codeOrId } = route.params;
  const badgesQuery = useBadges();
  const badge = badgesQuery.data?.find(
    ({ code, id }) => code === codeOrId || id === codeOrId,
  );
  const skeleton = <Skeleton height={320} radius={cornerRadii.xl} />;
  // A notification can open a badge that is newer than the cached list.
  const missingState = badgesQuery.isFetching ? (
    <LoadingState>{skeleton}</LoadingState>
  ) : (
    <NotFoundState />
  );

  return (
    <ScreenLayout
      isScrollable
      background="card"
      footer={badge && <BadgeAction badge={badge} />}
    >
      <QueryContent query={badgesQuery} skeleton={skeleton}>
        {() => (badge ? <BadgeDetails badge={badge} /> : missingState)}
      </QueryContent>
    </ScreenLayout>
  );
}
