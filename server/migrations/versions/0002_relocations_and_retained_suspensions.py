"""Add blood request relocations and retained suspensions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "retained_suspensions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("identity_hashes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_retained_suspensions")),
    )
    op.create_index(
        op.f("ix_retained_suspensions_identity_hashes"),
        "retained_suspensions",
        ["identity_hashes"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "blood_request_relocations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("previous_city_id", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["city_id"], ["cities.id"], name=op.f("fk_blood_request_relocations_city_id")
        ),
        sa.ForeignKeyConstraint(
            ["previous_city_id"],
            ["cities.id"],
            name=op.f("fk_blood_request_relocations_previous_city_id"),
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["blood_requests.id"],
            name=op.f("fk_blood_request_relocations_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blood_request_relocations")),
        sa.UniqueConstraint(
            "request_id", "city_id", name=op.f("uq_blood_request_relocations_request_id_city_id")
        ),
    )
    op.add_column(
        "blood_alert_deliveries",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
    )
    op.add_column("blood_alert_deliveries", sa.Column("relocation_id", sa.Uuid(), nullable=True))
    op.drop_constraint(op.f("pk_blood_alert_deliveries"), "blood_alert_deliveries")
    op.create_primary_key(op.f("pk_blood_alert_deliveries"), "blood_alert_deliveries", ["id"])
    op.create_unique_constraint(
        op.f("uq_blood_alert_deliveries_request_id_stage_relocation_id"),
        "blood_alert_deliveries",
        ["request_id", "stage", "relocation_id"],
        postgresql_nulls_not_distinct=True,
    )
    op.create_foreign_key(
        op.f("fk_blood_alert_deliveries_relocation_id"),
        "blood_alert_deliveries",
        "blood_request_relocations",
        ["relocation_id"],
        ["id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.execute("DELETE FROM blood_request_relocations")
    op.drop_constraint(
        op.f("fk_blood_alert_deliveries_relocation_id"),
        "blood_alert_deliveries",
        type_="foreignkey",
    )
    op.drop_constraint(
        op.f("uq_blood_alert_deliveries_request_id_stage_relocation_id"),
        "blood_alert_deliveries",
        type_="unique",
    )
    op.drop_column("blood_alert_deliveries", "relocation_id")
    op.drop_column("blood_alert_deliveries", "id")
    op.create_primary_key(
        op.f("pk_blood_alert_deliveries"), "blood_alert_deliveries", ["request_id", "stage"]
    )
    op.drop_table("blood_request_relocations")
    op.drop_index(
        op.f("ix_retained_suspensions_identity_hashes"),
        table_name="retained_suspensions",
        postgresql_using="gin",
    )
    op.drop_table("retained_suspensions")
