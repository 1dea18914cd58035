import { useEffect } from 'react';
import { useParams } from 'react-router';
import type { ManagedOrganisationResponse } from '../api/generated';
import { useSession } from './useSession';

const STORAGE_KEY = 'damla.organisationId';

/** Return the organisation in the URL, else the one last opened, else the user's first. */
export function useSelectedOrganisation():
  ManagedOrganisationResponse | undefined {
  const { organisations } = useSession();
  const { organisationId = localStorage.getItem(STORAGE_KEY) } = useParams();
  const organisation =
    organisations.find(({ id }) => id === organisationId) ??
    organisations.at(0);

  useEffect(() => {
    if (organisation) {
      localStorage.setItem(STORAGE_KEY, organisation.id);
    }
  }, [organisation]);

  return organisation;
}
