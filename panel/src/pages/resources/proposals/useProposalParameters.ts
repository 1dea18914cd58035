import { useParams } from 'react-router';
import { useOrganisationParameter } from '../../../session/useOrganisation';

/** Return the `path` option of a request for the proposal in the URL. */
export function useProposalParameters() {
  const { proposalId = '' } = useParams();
  return { ...useOrganisationParameter(), proposal_id: proposalId };
}
