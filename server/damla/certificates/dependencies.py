from typing import Annotated
from uuid import UUID

from fastapi import Depends

from damla.accounts.dependencies import CurrentUserDep
from damla.certificates.models import Certificate
from damla.certificates.queries import fetch_certificate
from damla.core.dependencies import SessionDep
from damla.organisations.members import build_is_member_condition


def provide_held_certificate(
    certificate_id: UUID, user: CurrentUserDep, session: SessionDep
) -> Certificate:
    return fetch_certificate(session, Certificate.user_id == user.id, certificate_id)


def provide_issued_certificate(
    certificate_id: UUID, user: CurrentUserDep, session: SessionDep
) -> Certificate:
    is_member = build_is_member_condition(user.id, Certificate.organisation_id)
    return fetch_certificate(session, is_member, certificate_id)


# Each reads the path parameter `certificate_id`.
HeldCertificateDep = Annotated[Certificate, Depends(provide_held_certificate)]
IssuedCertificateDep = Annotated[Certificate, Depends(provide_issued_certificate)]
