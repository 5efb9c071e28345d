"""Create the moments table"""

import sqlalchemy as sa
from alembic import op

revision = "c6e1f065acf6"
down_revision = "2257a916f06a"


def upgrade() -> None:
    op.create_table(
        "moments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("hole", sa.Integer(), nullable=True),
        sa.Column("caption", sa.Text(), nullable=True),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("rejection_code", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=True),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "rejection_code IN ('invalid_video', 'clip_too_long', 'processing_failed')",
            name=op.f("ck_moments_rejection_code"),
        ),
        sa.CheckConstraint(
            "status <> 'ready' OR (sequence IS NOT NULL AND duration_sec IS NOT NULL)",
            name=op.f("ck_moments_ready"),
        ),
        sa.CheckConstraint(
            "status IN ('processing', 'ready', 'rejected', 'deleted')",
            name=op.f("ck_moments_status"),
        ),
        sa.CheckConstraint(
            "char_length(caption) BETWEEN 1 AND 120", name=op.f("ck_moments_caption")
        ),
        sa.CheckConstraint("duration_sec BETWEEN 0 AND 30", name=op.f("ck_moments_duration_sec")),
        sa.CheckConstraint("hole BETWEEN 1 AND 18", name=op.f("ck_moments_hole")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_moments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_moments_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moments")),
        sa.UniqueConstraint("media_key", name=op.f("uq_moments_media_key")),
        sa.UniqueConstraint("round_id", "sequence", name=op.f("uq_moments_round_id_sequence")),
    )
    op.create_index(op.f("ix_moments_author_id"), "moments", ["author_id"], unique=False)
    op.create_index(
        "ix_moments_processing",
        "moments",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'processing'"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_moments_processing",
        table_name="moments",
        postgresql_where=sa.text("status = 'processing'"),
    )
    op.drop_index(op.f("ix_moments_author_id"), table_name="moments")
    op.drop_table("moments")
