"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "5416ac5c992e"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("normalized_username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("pro_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sequence", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("record_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("normalized_username", name=op.f("uq_accounts_normalized_username")),
    )
    op.create_table(
        "place_lookups",
        sa.Column("lookup_name", sa.Text(), nullable=False),
        sa.Column("query_json", sa.Text(), nullable=False),
        sa.Column("fields", sa.JSON(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("lookup_name", "query_json", name=op.f("pk_place_lookups")),
    )
    op.create_index(
        op.f("ix_place_lookups_requested_at"), "place_lookups", ["requested_at"], unique=False
    )
    op.create_table(
        "upstream_throttles",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("next_request_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_upstream_throttles")),
    )
    op.create_table(
        "weather_days",
        sa.Column("lat", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.Column("lon", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("max_celsius", sa.Double(), nullable=False),
        sa.Column("min_celsius", sa.Double(), nullable=False),
        sa.Column("wmo_code", sa.Integer(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("lat", "lon", "date", name=op.f("pk_weather_days")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("socket_ids", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_auth_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "feedback_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("diagnostics", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("mailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_feedback_messages_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback_messages")),
    )
    op.create_index(
        op.f("ix_feedback_messages_account_id"), "feedback_messages", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_feedback_messages_created_at"),
        "feedback_messages",
        ["created_at"],
        unique=False,
        postgresql_where="mailed_at IS NULL",
    )
    op.create_table(
        "pro_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("duration_days", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_pro_codes_account_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_pro_codes")),
    )
    op.create_index(op.f("ix_pro_codes_account_id"), "pro_codes", ["account_id"], unique=False)
    op.create_table(
        "sync_records",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("kind", sa.Text(collation="C"), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Text(collation="C"), nullable=False),
        sa.Column("trip_id", sa.Text(collation="C"), nullable=True),
        sa.Column("data", sa.JSON(none_as_null=True), nullable=True),
        sa.PrimaryKeyConstraint("account_id", "id", "kind", name=op.f("pk_sync_records")),
    )
    op.create_index(
        op.f("ix_sync_records_account_id_sequence"),
        "sync_records",
        ["account_id", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sync_records_account_id_trip_id"),
        "sync_records",
        ["account_id", "trip_id"],
        unique=False,
        postgresql_where="trip_id IS NOT NULL",
    )
    # With statistics on this column, the planner takes an account that is newer than they are to
    # be empty, and scans all of it to find one record. Without them, it assumes a large account.
    op.execute("ALTER TABLE sync_records ALTER account_id SET STATISTICS 0")


def downgrade() -> None:
    op.drop_index(
        op.f("ix_sync_records_account_id_trip_id"),
        table_name="sync_records",
        postgresql_where="trip_id IS NOT NULL",
    )
    op.drop_index(op.f("ix_sync_records_account_id_sequence"), table_name="sync_records")
    op.drop_table("sync_records")
    op.drop_index(op.f("ix_pro_codes_account_id"), table_name="pro_codes")
    op.drop_table("pro_codes")
    op.drop_index(
        op.f("ix_feedback_messages_created_at"),
        table_name="feedback_messages",
        postgresql_where="mailed_at IS NULL",
    )
    op.drop_index(op.f("ix_feedback_messages_account_id"), table_name="feedback_messages")
    op.drop_table("feedback_messages")
    op.drop_index(op.f("ix_auth_sessions_account_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("weather_days")
    op.drop_table("upstream_throttles")
    op.drop_index(op.f("ix_place_lookups_requested_at"), table_name="place_lookups")
    op.drop_table("place_lookups")
    op.drop_table("accounts")
