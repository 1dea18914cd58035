import { Outlet, useParams } from 'react-router';
import { NotFoundState } from '../components/NotFoundState';
import { OrganisationContext } from '../session/useOrganisation';
import { useSession } from '../session/useSession';

export function OrganisationLayout() {
  const { organisationId } = useParams();
  const organisation = useSession().organisations.find(
    ({ id }) => id === organisationId,
  );

  if (!organisation) {
    return <NotFoundState />;
  }
  // The key discards page state, such as form values, when the organisation changes.
  return (
    <OrganisationContext key={organisation.id} value={organisation}>
      <Outlet />
    </OrganisationContext>
  );
}
