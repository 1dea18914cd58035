from damla.core.errors import ConflictError


class LastOwnerError(ConflictError):
    code = "last_owner"


class AlreadyMemberError(ConflictError):
    code = "already_member"


class OrganisationTypeLockedError(ConflictError):
    code = "organisation_type_locked"


class OrganisationNameLockedError(ConflictError):
    code = "organisation_name_locked"


class OrganisationLimitReachedError(ConflictError):
    code = "organisation_limit_reached"
