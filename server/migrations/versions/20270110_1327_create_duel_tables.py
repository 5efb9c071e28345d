"""Create duel tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "d400e4acefe8"
down_revision = "c6e1f065acf6"


def upgrade() -> None:
    op.create_table(
        "duels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("format", sa.Text(), nullable=False),
        sa.Column("stake_cents", sa.Integer(), nullable=False),
        sa.Column("auto_press_mode", sa.Text(), nullable=False),
        sa.Column("press_trigger", sa.Integer(), nullable=False),
        sa.Column("auto_press_total", sa.Boolean(), nullable=False),
        sa.Column("course_name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("allowance_pct", sa.Integer(), nullable=False),
        sa.Column("starting_hole", sa.Integer(), nullable=False),
        sa.Column("holes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "settlement", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("settled_bets", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(settlement IS NOT NULL) = (status IN ('finished', 'underReview'))",
            name=op.f("ck_duels_settlement"),
        ),
        sa.CheckConstraint(
            "auto_press_mode IN ('off', 'standard', 'degenerate')",
            name=op.f("ck_duels_auto_press_mode"),
        ),
        sa.CheckConstraint(
            "format IN ('bestBall2', 'bestBall4', 'aggregate2')", name=op.f("ck_duels_format")
        ),
        sa.CheckConstraint(
            "status IN ('open', 'linked', 'finished', 'underReview', 'void')",
            name=op.f("ck_duels_status"),
        ),
        sa.CheckConstraint("press_trigger BETWEEN 1 AND 4", name=op.f("ck_duels_press_trigger")),
        sa.CheckConstraint(
            "stake_cents BETWEEN 100 AND 1000000", name=op.f("ck_duels_stake_cents")
        ),
        sa.ForeignKeyConstraint(["code"], ["codes.code"], name=op.f("fk_duels_code")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_duels")),
        sa.UniqueConstraint("code", name=op.f("uq_duels_code")),
    )
    op.create_table(
        "duel_sides",
        sa.Column("duel_id", sa.Uuid(), nullable=False),
        sa.Column("side", sa.Text(), nullable=False),
        sa.Column("round_id", sa.Uuid(), nullable=True),
        sa.Column("round_revision", sa.Integer(), nullable=False),
        sa.Column("is_finished", sa.Boolean(), nullable=False),
        sa.Column("players", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("settled_scores", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint("side IN ('A', 'B')", name=op.f("ck_duel_sides_side")),
        sa.CheckConstraint(
            "jsonb_array_length(players) IN (2, 4)", name=op.f("ck_duel_sides_players")
        ),
        sa.ForeignKeyConstraint(
            ["duel_id"], ["duels.id"], name=op.f("fk_duel_sides_duel_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["round_id"], ["rounds.id"], name=op.f("fk_duel_sides_round_id")),
        sa.PrimaryKeyConstraint("duel_id", "side", name=op.f("pk_duel_sides")),
        sa.UniqueConstraint("round_id", name=op.f("uq_duel_sides_round_id")),
    )


def downgrade() -> None:
    op.drop_table("duel_sides")
    op.drop_table("duels")
