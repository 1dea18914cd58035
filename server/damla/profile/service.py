from datetime import datetime

from sqlalchemy.orm import Session

from damla.accounts.models import BloodType, BloodTypeSource, User, UserSession
from damla.certificates.service import count_valid_certificates
from damla.cities.schemas import CityResponse
from damla.cities.service import get_city
from damla.communities.members import list_community_ids
from damla.giving.ngos import find_chosen_ngo
from damla.impact.scores import update_score_visibility
from damla.impact.service import get_impact_summary
from damla.profile.errors import HealthConsentRequiredError
from damla.profile.schemas import UpdateProfileRequest, UserResponse


def get_profile(session: Session, user_session: UserSession, now: datetime) -> UserResponse:
    user = user_session.user
    impact = get_impact_summary(session, user.id, now)
    chosen_ngo = find_chosen_ngo(session, user.id)
    return UserResponse(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        city=user.city_id,
        city_details=CityResponse.model_validate(user.city) if user.city else None,
        skills=user.skills,
        locale=user.locale,
        blood_type=user.blood_type,
        blood_type_source=user.blood_type_source,
        health_consent=user.health_consent,
        chosen_ngo_id=chosen_ngo.id if chosen_ngo else None,
        points=impact.points,
        hours=impact.hours,
        streak_days=impact.streak_days,
        last_active_date=impact.last_active_date,
        certificate_count=count_valid_certificates(session, user.id),
        community_ids=list_community_ids(session, user.id),
        show_on_leaderboards=user.show_on_leaderboards,
        push_token=user_session.push_token,
        is_admin=user.is_admin,
        created_at=user.created_at,
    )


def update_profile(session: Session, user: User, changes: UpdateProfileRequest) -> None:
    _lock_user(session, user)
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.city is not None:
        user.city = get_city(session, changes.city)
    if changes.skills is not None:
        user.skills = list(dict.fromkeys(changes.skills))
    if changes.locale is not None:
        user.locale = changes.locale
    if changes.show_on_leaderboards is not None:
        user.show_on_leaderboards = changes.show_on_leaderboards
    if changes.health_consent is not None:
        user.health_consent = changes.health_consent
    if not user.health_consent:
        user.health_blood_type = None
    update_score_visibility(session, user.id)
    session.flush()


def update_blood_type(
    session: Session, user: User, blood_type: BloodType, source: BloodTypeSource
) -> None:
    """A health value takes precedence over the manual one, until a manual edit erases it."""
    _lock_user(session, user)
    if source is BloodTypeSource.MANUAL:
        user.manual_blood_type = blood_type
        user.health_blood_type = None
    elif user.health_consent:
        user.health_blood_type = None if blood_type is BloodType.UNKNOWN else blood_type
    else:
        raise HealthConsentRequiredError("source=health requires healthConsent=true")
    session.flush()


def _lock_user(session: Session, user: User) -> None:
    """Re-read under a lock, since a health value can arrive while consent is being withdrawn."""
    session.refresh(user, with_for_update={"key_share": True})
