"""Withheld awards"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "registrations",
        sa.Column("is_award_withheld", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.create_index(
        "ix_registrations_withheld",
        "registrations",
        ["event_id"],
        postgresql_where=sa.text("is_award_withheld"),
    )


def downgrade() -> None:
    op.drop_column("registrations", "is_award_withheld")
