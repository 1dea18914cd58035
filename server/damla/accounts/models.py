from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    Text,
    false,
    text,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damla.cities.models import City
from damla.core.database import Base, CreatedAt, UuidPrimaryKey, create_enum_type
from damla.core.languages import DEFAULT_LANGUAGE, Language
from damla.core.taxonomy import Skill


class BloodType(StrEnum):
    A_POSITIVE = "A+"
    A_NEGATIVE = "A-"
    B_POSITIVE = "B+"
    B_NEGATIVE = "B-"
    AB_POSITIVE = "AB+"
    AB_NEGATIVE = "AB-"
    O_POSITIVE = "0+"
    O_NEGATIVE = "0-"
    UNKNOWN = "unknown"


class BloodTypeSource(StrEnum):
    MANUAL = "manual"
    HEALTH = "health"


class AlertScope(StrEnum):
    """The cities whose blood requests alert a user."""

    ALL_CITIES = "all_cities"
    OWN_CITY = "own_city"
    OFF = "off"


class SignInClient(StrEnum):
    APP = "app"
    PANEL = "panel"


class OAuthProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class User(Base):
    """`display_name` is empty and `city_id` is null until onboarding sets them."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("health_consent OR health_blood_type IS NULL", name="health_consent"),
        Index(
            "ix_users_alert_mail", "city_id", "id", postgresql_where=text("is_alert_mail_enabled")
        ),
        # These three serve the administrators' user list.
        Index(None, "created_at", "id"),
        Index("ix_users_email_prefix", "email", postgresql_ops={"email": "text_pattern_ops"}),
        Index(None, "suspended_at", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    # Verified and lower-case. Null if the account came from a provider that verified no address.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(server_default="")
    city_id: Mapped[str | None] = mapped_column(ForeignKey(City.id), index=True)
    skills: Mapped[list[Skill]] = mapped_column(ARRAY(create_enum_type(Skill)), server_default="{}")
    locale: Mapped[Language] = mapped_column(server_default=DEFAULT_LANGUAGE.value)

    health_consent: Mapped[bool] = mapped_column(server_default=false())
    manual_blood_type: Mapped[BloodType] = mapped_column(server_default=BloodType.UNKNOWN.value)
    health_blood_type: Mapped[BloodType | None]
    blood_type: Mapped[BloodType] = mapped_column(
        Computed("COALESCE(health_blood_type, manual_blood_type)", persisted=True)
    )

    alert_scope: Mapped[AlertScope] = mapped_column(server_default=AlertScope.ALL_CITIES.value)
    is_alert_mail_enabled: Mapped[bool] = mapped_column(server_default=false())
    # Only blood requests created from this time on alert the user. A pause sets it in the future.
    alerts_enabled_at: Mapped[datetime | None]

    show_on_leaderboards: Mapped[bool] = mapped_column(server_default=true())

    is_admin: Mapped[bool] = mapped_column(server_default=false())
    suspended_at: Mapped[datetime | None]
    inbox_read_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    city: Mapped[City | None] = relationship()

    @property
    def time_zone(self) -> str:
        return self.city.time_zone if self.city else "UTC"

    @property
    def blood_type_source(self) -> BloodTypeSource:
        return BloodTypeSource.HEALTH if self.health_blood_type else BloodTypeSource.MANUAL


class UserBlock(Base):
    __tablename__ = "user_blocks"

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreatedAt]


class UserSession(Base):
    """One sign-in on one device. Deleting the row revokes its token and ends its push delivery."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    last_used_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship()


class SignInRequest(Base):
    """One sign-in mail. The job that sends it generates the token and the code."""

    __tablename__ = "sign_in_requests"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    locale: Mapped[Language]
    client: Mapped[SignInClient]
    # The website's deletion form proves ownership of the address with the same code and limits.
    is_for_deletion: Mapped[bool] = mapped_column(server_default=false())
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    code_hash: Mapped[str | None]
    wrong_code_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime] = mapped_column(index=True)
    sent_at: Mapped[datetime | None]
    used_at: Mapped[datetime | None]


class OAuthAccount(Base):
    __tablename__ = "oauth_accounts"

    provider: Mapped[OAuthProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # Apple only: what revoking the grant needs. The token is useless without our private key.
    client_id: Mapped[str | None]
    refresh_token: Mapped[str | None]

    user: Mapped[User] = relationship()


class PendingTokenRevocation(Base):
    """The Apple refresh token of a deleted account, kept until Apple has revoked it."""

    __tablename__ = "pending_token_revocations"

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[str]
    refresh_token: Mapped[str]
    created_at: Mapped[datetime]


class OAuthNonce(Base):
    """A nonce that was issued and is not yet used."""

    __tablename__ = "oauth_nonces"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class UsedIdToken(Base):
    __tablename__ = "used_id_tokens"

    token_digest: Mapped[str] = mapped_column(primary_key=True)
    used_at: Mapped[datetime]


class RetainedSuspension(Base):
    """All that remains of an account that was deleted while suspended."""

    __tablename__ = "retained_suspensions"
    __table_args__ = (Index(None, "identity_hashes", postgresql_using="gin"),)

    id: Mapped[UuidPrimaryKey]
    # Keyed hashes of the account's address and of its Apple and Google subjects.
    identity_hashes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    expires_at: Mapped[datetime]
