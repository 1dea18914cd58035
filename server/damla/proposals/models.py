from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damla.accounts.models import User
from damla.core.database import Base, UuidPrimaryKey
from damla.core.languages import Language
from damla.funding.models import Grant
from damla.organisations.models import Organisation
from damla.proposals.content import ProposalContent


class Proposal(Base):
    __tablename__ = "proposals"
    __table_args__ = (Index(None, "organisation_id", "updated_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id, ondelete="CASCADE"))
    grant_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Grant.id, ondelete="SET NULL"), index=True
    )
    language: Mapped[Language]
    # A `ProposalContent` without `grant_id`, which needs its foreign key.
    content_json: Mapped[dict[str, Any]] = mapped_column(JSONB)
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]
    editor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )

    organisation: Mapped[Organisation] = relationship()
    editor: Mapped[User | None] = relationship()
    citations: Mapped[list["Citation"]] = relationship(
        order_by="Citation.number", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def title(self) -> str:
        return self.get_content().title

    def get_content(self) -> ProposalContent:
        return ProposalContent.model_validate(self.content_json | {"grant_id": self.grant_id})

    def set_content(self, content: ProposalContent) -> None:
        self.grant_id = content.grant_id
        self.content_json = content.model_dump(mode="json", exclude={"grant_id"})


class Citation(Base):
    """A snapshot of a figure or document that a proposal's text refers to as `[number]`.

    Only the server writes it, in the proposal's language, so an author cannot alter the value.
    """

    __tablename__ = "proposal_citations"

    proposal_id: Mapped[UUID] = mapped_column(
        ForeignKey(Proposal.id, ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[int] = mapped_column(primary_key=True)
    statement: Mapped[str]
    source: Mapped[str]
    # The number as it appears in `statement`. Null for a document.
    value_text: Mapped[str | None]
