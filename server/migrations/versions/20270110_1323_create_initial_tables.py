"""Create devices, rounds, chat and billing tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "2257a916f06a"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "apple_notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_notifications")),
    )
    op.create_table(
        "codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("code ~ '^[A-HJ-NP-Z2-9]{6}$'", name=op.f("ck_codes_code")),
        sa.CheckConstraint("kind IN ('round', 'duel')", name=op.f("ck_codes_kind")),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_codes")),
        sa.UniqueConstraint("kind", "owner_id", name=op.f("uq_codes_kind_owner_id")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("hardware_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_devices_token_hash")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("mail_body", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "target_type IN ('message', 'moment')", name=op.f("ck_reports_target_type")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_unsent",
        "reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("mail_body IS NOT NULL"),
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store", sa.Text(), nullable=False),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("plan", sa.Text(), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("replaced_purchase_id", sa.Text(), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=True),
        sa.Column("grace_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("renewal_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("plan IN ('monthly', 'yearly')", name=op.f("ck_subscriptions_plan")),
        sa.CheckConstraint("store IN ('apple', 'google')", name=op.f("ck_subscriptions_store")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "purchase_id", name=op.f("uq_subscriptions_store_purchase_id")
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_replaced_purchase_id"),
        "subscriptions",
        ["replaced_purchase_id"],
        unique=False,
    )
    op.create_table(
        "entitlements",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("subscription_id", sa.Uuid(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_entitlements_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_entitlements_subscription_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", "subscription_id", name=op.f("pk_entitlements")),
    )
    op.create_index(
        op.f("ix_entitlements_subscription_id"), "entitlements", ["subscription_id"], unique=False
    )
    op.create_table(
        "rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("course_name", sa.Text(), nullable=False),
        sa.Column("format", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("stake_cents", sa.Integer(), nullable=False),
        sa.Column("auto_press_mode", sa.Text(), nullable=False),
        sa.Column("press_trigger", sa.Integer(), nullable=False),
        sa.Column("auto_press_total", sa.Boolean(), nullable=False),
        sa.Column("allowance_pct", sa.Integer(), nullable=False),
        sa.Column("starting_hole", sa.Integer(), nullable=False),
        sa.Column("pars", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("stroke_indexes", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("players_may_score", sa.Boolean(), nullable=False),
        sa.Column("join_role", sa.Text(), nullable=False),
        sa.Column("duel_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("card_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "auto_press_mode IN ('off', 'standard', 'degenerate')",
            name=op.f("ck_rounds_auto_press_mode"),
        ),
        sa.CheckConstraint(
            "cardinality(pars) = 18 AND pars <@ '{3,4,5,6}'", name=op.f("ck_rounds_pars")
        ),
        sa.CheckConstraint(
            "cardinality(stroke_indexes) = 18"
            " AND stroke_indexes @> '{1,2,3,4,5,6,7,8,9,10,11,12,13,14,15,16,17,18}'",
            name=op.f("ck_rounds_stroke_indexes"),
        ),
        sa.CheckConstraint(
            "format = 'fourball' OR allowance_pct = 100", name=op.f("ck_rounds_singles_allowance")
        ),
        sa.CheckConstraint("format IN ('singles', 'fourball')", name=op.f("ck_rounds_format")),
        sa.CheckConstraint("join_role IN ('player', 'viewer')", name=op.f("ck_rounds_join_role")),
        sa.CheckConstraint(
            "allowance_pct BETWEEN 50 AND 100", name=op.f("ck_rounds_allowance_pct")
        ),
        sa.CheckConstraint("press_trigger BETWEEN 1 AND 4", name=op.f("ck_rounds_press_trigger")),
        sa.CheckConstraint(
            "stake_cents BETWEEN 100 AND 1000000", name=op.f("ck_rounds_stake_cents")
        ),
        sa.CheckConstraint("starting_hole BETWEEN 1 AND 18", name=op.f("ck_rounds_starting_hole")),
        sa.ForeignKeyConstraint(["code"], ["codes.code"], name=op.f("fk_rounds_code")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rounds")),
        sa.UniqueConstraint("code", name=op.f("uq_rounds_code")),
    )
    op.create_table(
        "applied_operations",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["round_id"],
            ["rounds.id"],
            name=op.f("fk_applied_operations_round_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("round_id", "id", name=op.f("pk_applied_operations")),
    )
    op.create_table(
        "manual_presses",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("parent_key", sa.Text(), nullable=False),
        sa.Column("start_hole", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "start_hole BETWEEN 1 AND 18", name=op.f("ck_manual_presses_start_hole")
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_manual_presses_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "round_id", "parent_key", "start_hole", name=op.f("pk_manual_presses")
        ),
    )
    op.create_table(
        "mutes",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("hardware_hash", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_mutes_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("round_id", "hardware_hash", name=op.f("pk_mutes")),
    )
    op.create_table(
        "players",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "handicap_index", sa.Numeric(precision=3, scale=1, asdecimal=False), nullable=False
        ),
        sa.Column("team", sa.Text(), nullable=False),
        sa.CheckConstraint("team IN ('A', 'B')", name=op.f("ck_players_team")),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 24", name=op.f("ck_players_name")),
        sa.CheckConstraint(
            "handicap_index BETWEEN 0 AND 54", name=op.f("ck_players_handicap_index")
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_players_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("round_id", "id", name=op.f("pk_players")),
    )
    op.create_table(
        "settlements",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("early_end", sa.Text(), nullable=True),
        sa.Column("net_cents_by_player", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("bets", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("early_end IN ('void', 'pay')", name=op.f("ck_settlements_early_end")),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_settlements_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("round_id", name=op.f("pk_settlements")),
    )
    op.create_table(
        "term_changes",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field", sa.Text(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=True),
        sa.Column("previous_value", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("value", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_term_changes_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("round_id", "revision", "position", name=op.f("pk_term_changes")),
    )
    op.create_table(
        "late_scores",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("hole", sa.Integer(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("gross", sa.Integer(), nullable=True),
        sa.Column("is_picked_up", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint("gross BETWEEN 1 AND 15", name=op.f("ck_late_scores_gross")),
        sa.CheckConstraint(
            "gross IS NULL OR NOT is_picked_up", name=op.f("ck_late_scores_pick_up")
        ),
        sa.CheckConstraint("hole BETWEEN 1 AND 18", name=op.f("ck_late_scores_hole")),
        sa.ForeignKeyConstraint(
            ["round_id", "player_id"],
            ["players.round_id", "players.id"],
            name=op.f("fk_late_scores_round_id_player_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "round_id", "player_id", "hole", "operation_id", name=op.f("pk_late_scores")
        ),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=True),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "role = 'host' OR (role = 'player') = (player_id IS NOT NULL)",
            name=op.f("ck_members_claim"),
        ),
        sa.CheckConstraint("role IN ('host', 'player', 'viewer')", name=op.f("ck_members_role")),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_members_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["round_id", "player_id"],
            ["players.round_id", "players.id"],
            name=op.f("fk_members_round_id_player_id"),
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_members_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("device_id", "round_id", name=op.f("uq_members_device_id_round_id")),
        sa.UniqueConstraint("round_id", "player_id", name=op.f("uq_members_round_id_player_id")),
    )
    op.create_index(
        "uq_members_host",
        "members",
        ["round_id"],
        unique=True,
        postgresql_where=sa.text("role = 'host'"),
    )
    op.create_table(
        "score_edits",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("hole", sa.Integer(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("gross", sa.Integer(), nullable=True),
        sa.Column("is_picked_up", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint("gross BETWEEN 1 AND 15", name=op.f("ck_score_edits_gross")),
        sa.CheckConstraint(
            "gross IS NULL OR NOT is_picked_up", name=op.f("ck_score_edits_pick_up")
        ),
        sa.CheckConstraint("hole BETWEEN 1 AND 18", name=op.f("ck_score_edits_hole")),
        sa.ForeignKeyConstraint(
            ["round_id", "player_id"],
            ["players.round_id", "players.id"],
            name=op.f("fk_score_edits_round_id_player_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "round_id", "player_id", "hole", "operation_id", name=op.f("pk_score_edits")
        ),
    )
    op.create_table(
        "scores",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("hole", sa.Integer(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("gross", sa.Integer(), nullable=True),
        sa.Column("is_picked_up", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint("gross BETWEEN 1 AND 15", name=op.f("ck_scores_gross")),
        sa.CheckConstraint("gross IS NULL OR NOT is_picked_up", name=op.f("ck_scores_pick_up")),
        sa.CheckConstraint("hole BETWEEN 1 AND 18", name=op.f("ck_scores_hole")),
        sa.ForeignKeyConstraint(
            ["round_id", "player_id"],
            ["players.round_id", "players.id"],
            name=op.f("fk_scores_round_id_player_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("round_id", "player_id", "hole", name=op.f("pk_scores")),
    )
    op.create_table(
        "chat_messages",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("is_from_host", sa.Boolean(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(text) <= 500 AND is_removed = (text = '')",
            name=op.f("ck_chat_messages_text"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["members.id"],
            name=op.f("fk_chat_messages_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_chat_messages_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("round_id", "id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "round_id", "sequence", name=op.f("uq_chat_messages_round_id_sequence")
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_author_id"), "chat_messages", ["author_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_chat_messages_author_id"), table_name="chat_messages")
    op.drop_table("chat_messages")
    op.drop_table("scores")
    op.drop_table("score_edits")
    op.drop_index(
        "uq_members_host", table_name="members", postgresql_where=sa.text("role = 'host'")
    )
    op.drop_table("members")
    op.drop_table("late_scores")
    op.drop_table("term_changes")
    op.drop_table("settlements")
    op.drop_table("players")
    op.drop_table("mutes")
    op.drop_table("manual_presses")
    op.drop_table("applied_operations")
    op.drop_table("rounds")
    op.drop_index(op.f("ix_entitlements_subscription_id"), table_name="entitlements")
    op.drop_table("entitlements")
    op.drop_index(op.f("ix_subscriptions_replaced_purchase_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(
        "ix_reports_unsent", table_name="reports", postgresql_where=sa.text("mail_body IS NOT NULL")
    )
    op.drop_table("reports")
    op.drop_table("devices")
    op.drop_table("codes")
    op.drop_table("apple_notifications")
