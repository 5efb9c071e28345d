"""Create live sessions"""

import sqlalchemy as sa
from alembic import op

revision = "585e76443c67"
down_revision = "d400e4acefe8"


def upgrade() -> None:
    op.create_table(
        "live_sessions",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_name", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("segment_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "state IN ('connecting', 'live', 'reconnecting', 'ended')",
            name=op.f("ck_live_sessions_state"),
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_live_sessions_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("round_id", name=op.f("pk_live_sessions")),
        sa.UniqueConstraint("room_name", name=op.f("uq_live_sessions_room_name")),
    )
    op.create_index(
        "ix_live_sessions_open",
        "live_sessions",
        ["round_id"],
        unique=False,
        postgresql_where=sa.text("state <> 'ended'"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_live_sessions_open",
        table_name="live_sessions",
        postgresql_where=sa.text("state <> 'ended'"),
    )
    op.drop_table("live_sessions")
