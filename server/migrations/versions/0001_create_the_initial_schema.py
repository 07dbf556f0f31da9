"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "sync_epoch", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("change_sequence", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "cleaned_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("accounts_pkey")),
        sa.UniqueConstraint("email", name=op.f("accounts_email_key")),
    )
    op.create_index(op.f("accounts_cleaned_at_idx"), "accounts", ["cleaned_at"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("rate_limit_counters_pkey")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("next_delivery_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("email", name=op.f("sign_in_codes_pkey")),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("device_sessions_accounts_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("device_sessions_pkey")),
    )
    op.create_index(
        op.f("device_sessions_account_id_idx"), "device_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "parts",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column(
            "uploaded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("parts_accounts_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("parts_pkey")),
    )
    op.create_table(
        "records",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("edit_id", sa.Uuid(), nullable=False),
        sa.Column("edit_history", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("change_sequence", sa.BigInteger(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("records_accounts_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("records_pkey")),
    )
    op.create_index(
        op.f("records_account_id_change_sequence_idx"),
        "records",
        ["account_id", "change_sequence"],
        unique=True,
    )
    op.create_table(
        "part_references",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("part_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "part_id"],
            ["parts.account_id", "parts.id"],
            name=op.f("part_references_parts_fkey"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["account_id", "record_id"],
            ["records.account_id", "records.id"],
            name=op.f("part_references_records_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "account_id", "record_id", "part_id", name=op.f("part_references_pkey")
        ),
    )
    op.create_index(
        op.f("part_references_account_id_part_id_idx"),
        "part_references",
        ["account_id", "part_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("part_references_account_id_part_id_idx"), table_name="part_references")
    op.drop_table("part_references")
    op.drop_index(op.f("records_account_id_change_sequence_idx"), table_name="records")
    op.drop_table("records")
    op.drop_table("parts")
    op.drop_index(op.f("device_sessions_account_id_idx"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("accounts_cleaned_at_idx"), table_name="accounts")
    op.drop_table("accounts")
