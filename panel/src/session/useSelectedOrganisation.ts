import { useEffect } from 'react';
import { useParams } from 'react-router';
import type { ManagedOrganisationResponse } from '../api/generated';
import { useSession } from './useSession';

const STORAGE_KEY = 'damla.organisationId';

/** Return the organisation with `organisationId`, else the one last opened, else the first. */
export function selectOrganisation(
  organisations: ManagedOrganisationResponse[],
  organisationId = localStorage.getItem(STORAGE_KEY),
): ManagedOrganisationResponse | undefined {
  return (
    organisations.find(({ id }) => id === organisationId) ?? organisations.at(0)
  );
}

/** Return the organisation that the sidebar displays, also on a page that belongs to none. */
export function useSelectedOrganisation():
  ManagedOrganisationResponse | undefined {
  const organisation = selectOrganisation(
    useSession().organisations,
    useParams().organisationId,
  );

  useEffect(() => {
    if (organisation) {
      localStorage.setItem(STORAGE_KEY, organisation.id);
    }
  }, [organisation]);

  return organisation;
}
