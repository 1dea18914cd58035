import { ProposalSection } from '../../../api/generated';

export const SECTIONS = Object.values(ProposalSection);
