from damla.core.errors import ConflictError


class ProposalVersionConflictError(ConflictError):
    code = "proposal_version_conflict"


class CitationLimitReachedError(ConflictError):
    code = "citation_limit_reached"
