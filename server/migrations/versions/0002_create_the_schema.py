"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "throttle_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_throttle_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "hotel",
                "restaurant",
                "bar",
                "cafe",
                "other",
                name="venuetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("week_start_day", sa.Integer(), nullable=False),
        sa.Column("overtime_threshold_hours", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("staff_can_manage_stock", sa.Boolean(), nullable=False),
        sa.Column("first_approval_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("week_start_day BETWEEN 0 AND 6", name=op.f("ck_venues_week_start_day")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("password_reset_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "departments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_departments_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_departments")),
    )
    op.create_index(op.f("ix_departments_venue_id"), "departments", ["venue_id"], unique=False)
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "kg", "g", "l", "ml", "each", "case", name="unit", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("cost_per_unit", sa.Numeric(precision=15, scale=6), nullable=False),
        sa.Column("par", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.Column("on_hand", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("supplier", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("cost_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_counted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("cost_per_unit >= 0 AND par >= 0", name=op.f("ck_items_non_negative")),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_items_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
        sa.UniqueConstraint("venue_id", "name_key", name=op.f("uq_items_venue_id_name_key")),
    )
    op.create_table(
        "kiosks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_kiosks_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kiosks")),
    )
    op.create_table(
        "magic_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_magic_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_magic_links")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_magic_links_code_hash")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_magic_links_token_hash")),
        sa.UniqueConstraint("user_id", name=op.f("uq_magic_links_user_id")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "staff", "supervisor", "manager", "owner", name="role", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("department_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("payroll_id", sa.Text(), nullable=True),
        sa.Column("pin_hash", sa.Text(), nullable=True),
        sa.Column("pin_failure_count", sa.Integer(), nullable=False),
        sa.Column("pin_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id")),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_members_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("venue_id", "user_id", name=op.f("uq_members_venue_id_user_id")),
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_index(
        "uq_members_owner",
        "members",
        ["venue_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )
    op.create_table(
        "muted_notification_kinds",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "roster_change",
                "shift_reminder",
                "shift_cover",
                "request",
                "checklist_overdue",
                "reading_out_of_range",
                "low_stock",
                "sop_update",
                "post",
                "fault",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_muted_notification_kinds_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_muted_notification_kinds")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("mail", "push", name="outboxkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outbox_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_kind_next_attempt_at"),
        "outbox_messages",
        ["kind", "next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_messages_user_id"), "outbox_messages", ["user_id"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("is_uploaded", sa.Boolean(), nullable=False),
        sa.Column("reference_count", sa.Integer(), nullable=False),
        sa.Column("keep_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_photos_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(
        "ix_photos_unreferenced",
        "photos",
        ["keep_until"],
        unique=False,
        postgresql_where=sa.text("reference_count = 0"),
    )
    op.create_index(op.f("ix_photos_venue_id"), "photos", ["venue_id"], unique=False)
    op.create_table(
        "push_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expo_ticket_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token_id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_tickets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_tickets")),
    )
    op.create_index(
        op.f("ix_push_tickets_next_check_at"), "push_tickets", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_push_tickets_user_id"), "push_tickets", ["user_id"], unique=False)
    op.create_table(
        "approval_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "early_clock_in",
                "punch_correction",
                "late_punch",
                "waste_above_stock",
                "time_off",
                "shift_claim",
                "shift_swap",
                name="approvalkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "withdrawn",
                name="reviewstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("other_member_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decision_note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["decided_by"],
            ["members.id"],
            name=op.f("fk_approval_requests_decided_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["department_id"],
            ["departments.id"],
            name=op.f("fk_approval_requests_department_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_approval_requests_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["other_member_id"],
            ["members.id"],
            name=op.f("fk_approval_requests_other_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"],
            ["venues.id"],
            name=op.f("fk_approval_requests_venue_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approval_requests")),
    )
    op.create_index(
        op.f("ix_approval_requests_member_id_created_at"),
        "approval_requests",
        ["member_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_approval_requests_pending",
        "approval_requests",
        ["venue_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_approval_requests_subject_id"), "approval_requests", ["subject_id"], unique=False
    )
    op.create_index(
        op.f("ix_approval_requests_venue_id_created_at"),
        "approval_requests",
        ["venue_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "approved_weeks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column(
            "hourly_rates", postgresql.ARRAY(sa.Numeric(precision=12, scale=4)), nullable=False
        ),
        sa.Column("overtime_threshold_hours", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approved_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["approved_by"],
            ["members.id"],
            name=op.f("fk_approved_weeks_approved_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_approved_weeks_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_approved_weeks_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approved_weeks")),
        sa.UniqueConstraint(
            "member_id", "week_start", name=op.f("uq_approved_weeks_member_id_week_start")
        ),
    )
    op.create_index(
        op.f("ix_approved_weeks_venue_id_week_start"),
        "approved_weeks",
        ["venue_id", "week_start"],
        unique=False,
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "staff", "supervisor", "manager", "owner", name="role", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("department_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_invites_created_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_invites_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["used_by"], ["members.id"], name=op.f("fk_invites_used_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_invites_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(op.f("ix_invites_venue_id"), "invites", ["venue_id"], unique=False)
    op.create_table(
        "member_rates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("hourly_rate", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.CheckConstraint("hourly_rate >= 0", name=op.f("ck_member_rates_hourly_rate")),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_member_rates_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_member_rates_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_rates")),
        sa.UniqueConstraint(
            "member_id", "effective_date", name=op.f("uq_member_rates_member_id_effective_date")
        ),
    )
    op.create_index(op.f("ix_member_rates_venue_id"), "member_rates", ["venue_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "roster_change",
                "shift_reminder",
                "shift_cover",
                "request",
                "checklist_overdue",
                "reading_out_of_range",
                "low_stock",
                "sop_update",
                "post",
                "fault",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("private_detail", sa.Text(), nullable=True),
        sa.Column("subject_member_id", sa.Uuid(), nullable=True),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_notifications_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["subject_member_id"],
            ["members.id"],
            name=op.f("fk_notifications_subject_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_notifications_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_member_id_created_at"),
        "notifications",
        ["member_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_subject_member_id"),
        "notifications",
        ["subject_member_id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_venue_id_path"), "notifications", ["venue_id", "path"], unique=False
    )
    op.create_table(
        "past_item_costs",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cost_per_unit", sa.Numeric(precision=15, scale=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_past_item_costs_item_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("item_id", "replaced_at", name=op.f("pk_past_item_costs")),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "announcement", "handover", "fault", name="postkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.Column("fixed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fixed_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind <> 'handover' OR department_id IS NOT NULL", name=op.f("ck_posts_handover")
        ),
        sa.CheckConstraint(
            "kind = 'announcement' OR NOT is_pinned", name=op.f("ck_posts_pinned_kind")
        ),
        sa.CheckConstraint("kind = 'fault' OR fixed_at IS NULL", name=op.f("ck_posts_fixed_kind")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["department_id"],
            ["departments.id"],
            name=op.f("fk_posts_department_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["fixed_by"], ["members.id"], name=op.f("fk_posts_fixed_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_posts_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(op.f("ix_posts_author_id"), "posts", ["author_id"], unique=False)
    op.create_index(
        "ix_posts_pinned",
        "posts",
        ["venue_id"],
        unique=False,
        postgresql_where=sa.text("is_pinned"),
    )
    op.create_index(
        op.f("ix_posts_venue_id_created_at"), "posts", ["venue_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_posts_venue_id_kind_fixed_at_created_at"),
        "posts",
        ["venue_id", "kind", "fixed_at", "created_at"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_push_tokens_auth_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("role_label", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "cancelled", name="shiftstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("member_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text("status != 'cancelled'"),
            using="gist",
            name="ex_shifts_overlap",
        ),
        sa.CheckConstraint(
            '"end" > start AND "end" - start <= interval \'16 hours\'',
            name=op.f("ck_shifts_duration"),
        ),
        sa.ForeignKeyConstraint(
            ["department_id"],
            ["departments.id"],
            name=op.f("fk_shifts_department_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_shifts_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_shifts_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_member_id_start"), "shifts", ["member_id", "start"], unique=False
    )
    op.create_index(
        "ix_shifts_unreminded",
        "shifts",
        ["start"],
        unique=False,
        postgresql_where=sa.text("reminded_at IS NULL"),
    )
    op.create_index(op.f("ix_shifts_venue_id_start"), "shifts", ["venue_id", "start"], unique=False)
    op.create_table(
        "sops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["department_id"],
            ["departments.id"],
            name=op.f("fk_sops_department_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_sops_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sops")),
    )
    op.create_index(op.f("ix_sops_venue_id"), "sops", ["venue_id"], unique=False)
    op.create_table(
        "stock_counts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_stock_counts_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_stock_counts_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_counts")),
    )
    op.create_index(op.f("ix_stock_counts_member_id"), "stock_counts", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_stock_counts_venue_id_completed_at"),
        "stock_counts",
        ["venue_id", "completed_at"],
        unique=False,
    )
    op.create_table(
        "unavailability",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_unavailability_weekday")),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_unavailability_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_unavailability_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unavailability")),
    )
    op.create_index(
        op.f("ix_unavailability_venue_id"), "unavailability", ["venue_id"], unique=False
    )
    op.create_table(
        "checklist_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sop_id", sa.Uuid(), nullable=True),
        sa.Column(
            "schedule_kind",
            sa.Enum(
                "daily",
                "weekly",
                "once",
                "on_demand",
                name="schedulekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("schedule_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("schedule_date", sa.Date(), nullable=True),
        sa.Column("due_times", postgresql.ARRAY(sa.Time()), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("generated_through", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["department_id"],
            ["departments.id"],
            name=op.f("fk_checklist_templates_department_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sop_id"], ["sops.id"], name=op.f("fk_checklist_templates_sop_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"],
            ["venues.id"],
            name=op.f("fk_checklist_templates_venue_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_templates")),
    )
    op.create_index(
        op.f("ix_checklist_templates_venue_id_generated_through"),
        "checklist_templates",
        ["venue_id", "generated_through"],
        unique=False,
    )
    op.create_table(
        "post_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["members.id"],
            name=op.f("fk_post_comments_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_comments_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_post_comments_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post_comments")),
    )
    op.create_index(
        op.f("ix_post_comments_author_id"), "post_comments", ["author_id"], unique=False
    )
    op.create_index(op.f("ix_post_comments_post_id"), "post_comments", ["post_id"], unique=False)
    op.create_table(
        "post_read_receipts",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_post_read_receipts_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"],
            ["posts.id"],
            name=op.f("fk_post_read_receipts_post_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("post_id", "member_id", name=op.f("pk_post_read_receipts")),
    )
    op.create_index(
        op.f("ix_post_read_receipts_member_id"), "post_read_receipts", ["member_id"], unique=False
    )
    op.create_table(
        "punches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "in",
                "break_start",
                "break_end",
                "out",
                name="punchtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("self", "kiosk", "edit", name="punchsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("arrival_index", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("is_early", sa.Boolean(), nullable=False),
        sa.Column(
            "review_status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "withdrawn",
                name="reviewstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("replaced_punch_id", sa.Uuid(), nullable=True),
        sa.Column("is_void", sa.Boolean(), nullable=False),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.Column("edit_reason", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(source = 'edit') = (edit_reason IS NOT NULL)", name=op.f("ck_punches_edit_reason")
        ),
        sa.CheckConstraint(
            "NOT is_void OR replaced_punch_id IS NOT NULL", name=op.f("ck_punches_is_void")
        ),
        sa.ForeignKeyConstraint(
            ["edited_by"], ["members.id"], name=op.f("fk_punches_edited_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_punches_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["replaced_punch_id"],
            ["punches.id"],
            name=op.f("fk_punches_replaced_punch_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["approval_requests.id"],
            name=op.f("fk_punches_request_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_punches_shift_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_punches_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_punches")),
    )
    op.create_index(
        op.f("ix_punches_edited_by"),
        "punches",
        ["edited_by"],
        unique=False,
        postgresql_where=sa.text("edited_by IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_punches_member_id_work_date"), "punches", ["member_id", "work_date"], unique=False
    )
    op.create_index(
        op.f("ix_punches_replaced_punch_id"),
        "punches",
        ["replaced_punch_id"],
        unique=False,
        postgresql_where=sa.text("replaced_punch_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_punches_request_id"),
        "punches",
        ["request_id"],
        unique=False,
        postgresql_where=sa.text("request_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_punches_shift_id"),
        "punches",
        ["shift_id"],
        unique=False,
        postgresql_where=sa.text("shift_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_punches_venue_id_member_id"),
        "punches",
        ["venue_id", "member_id"],
        unique=False,
        postgresql_where=sa.text("review_status = 'pending'"),
    )
    op.create_table(
        "shift_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("swap_shift_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_shift_offers_shift_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["swap_shift_id"],
            ["shifts.id"],
            name=op.f("fk_shift_offers_swap_shift_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_shift_offers_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_offers")),
        sa.UniqueConstraint("shift_id", name=op.f("uq_shift_offers_shift_id")),
    )
    op.create_index(
        op.f("ix_shift_offers_swap_shift_id"), "shift_offers", ["swap_shift_id"], unique=False
    )
    op.create_index(op.f("ix_shift_offers_venue_id"), "shift_offers", ["venue_id"], unique=False)
    op.create_table(
        "sop_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sop_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("change_note", sa.Text(), nullable=False),
        sa.Column("published_by", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["published_by"],
            ["members.id"],
            name=op.f("fk_sop_versions_published_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sop_id"], ["sops.id"], name=op.f("fk_sop_versions_sop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sop_versions")),
        sa.UniqueConstraint("sop_id", "version", name=op.f("uq_sop_versions_sop_id_version")),
    )
    op.create_table(
        "stock_count_lines",
        sa.Column("count_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("expected", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.Column("counted", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.Column("cost_at_time", sa.Numeric(precision=15, scale=6), nullable=False),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["count_id"],
            ["stock_counts.id"],
            name=op.f("fk_stock_count_lines_count_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_stock_count_lines_item_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("count_id", "item_id", name=op.f("pk_stock_count_lines")),
    )
    op.create_index(
        op.f("ix_stock_count_lines_item_id_counted_at"),
        "stock_count_lines",
        ["item_id", "counted_at"],
        unique=False,
    )
    op.create_table(
        "stock_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "receive",
                "waste",
                "count_adjust",
                name="movementkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("qty", sa.Numeric(precision=20, scale=3), nullable=False),
        sa.Column("cost_at_time", sa.Numeric(precision=15, scale=6), nullable=False),
        sa.Column("cost", sa.Numeric(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spoiled",
                "overproduced",
                "dropped",
                "expired",
                "returned",
                "other",
                name="wastereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("answer_id", sa.Uuid(), nullable=True),
        sa.Column("count_id", sa.Uuid(), nullable=True),
        sa.Column("is_opening_stock", sa.Boolean(), nullable=False),
        sa.Column("reverses_id", sa.Uuid(), nullable=True),
        sa.Column("is_reversed", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(kind = 'waste') = (reason IS NOT NULL)", name=op.f("ck_stock_movements_waste_reason")
        ),
        sa.CheckConstraint("qty <> 0", name=op.f("ck_stock_movements_non_zero_qty")),
        sa.ForeignKeyConstraint(
            ["count_id"],
            ["stock_counts.id"],
            name=op.f("fk_stock_movements_count_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_stock_movements_item_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_stock_movements_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"],
            ["venues.id"],
            name=op.f("fk_stock_movements_venue_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_movements")),
    )
    op.create_index(
        op.f("ix_stock_movements_answer_id"),
        "stock_movements",
        ["answer_id"],
        unique=False,
        postgresql_where=sa.text("answer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_stock_movements_count_id"),
        "stock_movements",
        ["count_id"],
        unique=False,
        postgresql_where=sa.text("count_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_stock_movements_item_id_effective_at"),
        "stock_movements",
        ["item_id", "effective_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_movements_member_id"), "stock_movements", ["member_id"], unique=False
    )
    op.create_index(
        op.f("ix_stock_movements_venue_id_kind_effective_at"),
        "stock_movements",
        ["venue_id", "kind", "effective_at"],
        unique=False,
    )
    op.create_table(
        "time_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_time_off_dates")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_time_off_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["approval_requests.id"],
            name=op.f("fk_time_off_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_time_off_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_off")),
        sa.UniqueConstraint("request_id", name=op.f("uq_time_off_request_id")),
    )
    op.create_index(
        op.f("ix_time_off_venue_id_end_date"), "time_off", ["venue_id", "end_date"], unique=False
    )
    op.create_table(
        "work_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("punch_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("clock_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("break_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("break_minutes", sa.Integer(), nullable=False),
        sa.Column("hours", sa.Numeric(precision=4, scale=2), nullable=True),
        sa.Column("is_awaiting_override", sa.Boolean(), nullable=False),
        sa.Column("is_synced_late", sa.Boolean(), nullable=False),
        sa.Column("edit_reason", sa.Text(), nullable=True),
        sa.CheckConstraint("clock_out_at >= clock_in_at", name=op.f("ck_work_sessions_duration")),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_work_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_work_sessions_shift_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_work_sessions_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_sessions")),
    )
    op.create_index(
        op.f("ix_work_sessions_member_id_clock_in_at"),
        "work_sessions",
        ["member_id", "clock_in_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_sessions_shift_id"),
        "work_sessions",
        ["shift_id"],
        unique=False,
        postgresql_where=sa.text("shift_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_work_sessions_venue_id"),
        "work_sessions",
        ["venue_id"],
        unique=False,
        postgresql_where=sa.text("clock_out_at IS NULL"),
    )
    op.create_index(
        op.f("ix_work_sessions_venue_id_work_date"),
        "work_sessions",
        ["venue_id", "work_date"],
        unique=False,
    )
    op.create_table(
        "checklist_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sop_id", sa.Uuid(), nullable=True),
        sa.Column("sop_version", sa.Integer(), nullable=True),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_time", sa.Time(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("completed_item_count", sa.Integer(), nullable=False),
        sa.Column("has_answers", sa.Boolean(), nullable=False),
        sa.Column("has_out_of_range_answer", sa.Boolean(), nullable=False),
        sa.Column("completed_by", sa.Uuid(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_overdue_notified", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["completed_by"],
            ["members.id"],
            name=op.f("fk_checklist_runs_completed_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["department_id"],
            ["departments.id"],
            name=op.f("fk_checklist_runs_department_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sop_id"], ["sops.id"], name=op.f("fk_checklist_runs_sop_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["template_id"],
            ["checklist_templates.id"],
            name=op.f("fk_checklist_runs_template_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_checklist_runs_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_runs")),
        sa.UniqueConstraint(
            "template_id",
            "date",
            "due_time",
            name=op.f("uq_checklist_runs_template_id_date_due_time"),
        ),
    )
    op.create_index(
        "ix_checklist_runs_unnotified",
        "checklist_runs",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL AND NOT is_overdue_notified"),
    )
    op.create_index(
        op.f("ix_checklist_runs_venue_id_date"),
        "checklist_runs",
        ["venue_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_checklist_runs_venue_id_due_at"),
        "checklist_runs",
        ["venue_id", "due_at"],
        unique=False,
    )
    op.create_table(
        "sop_acknowledgements",
        sa.Column("sop_version_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_sop_acknowledgements_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sop_version_id"],
            ["sop_versions.id"],
            name=op.f("fk_sop_acknowledgements_sop_version_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "sop_version_id", "member_id", name=op.f("pk_sop_acknowledgements")
        ),
    )
    op.create_table(
        "checklist_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("arrival_index", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("is_ticked", sa.Boolean(), nullable=True),
        sa.Column("number", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("out_of_range", sa.Boolean(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_checklist_answers_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["run_id"],
            ["checklist_runs.id"],
            name=op.f("fk_checklist_answers_run_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"],
            ["venues.id"],
            name=op.f("fk_checklist_answers_venue_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_answers")),
    )
    op.create_index(
        "ix_checklist_answers_out_of_range",
        "checklist_answers",
        ["venue_id", "effective_at"],
        unique=False,
        postgresql_where=sa.text("out_of_range"),
    )
    op.create_index(
        op.f("ix_checklist_answers_run_id"), "checklist_answers", ["run_id"], unique=False
    )
    op.create_index(
        op.f("ix_checklist_answers_venue_id"), "checklist_answers", ["venue_id"], unique=False
    )
    op.create_table(
        "checklist_submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_checklist_submissions_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["run_id"],
            ["checklist_runs.id"],
            name=op.f("fk_checklist_submissions_run_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"],
            ["venues.id"],
            name=op.f("fk_checklist_submissions_venue_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_submissions")),
    )
    op.create_index(
        op.f("ix_checklist_submissions_run_id"), "checklist_submissions", ["run_id"], unique=False
    )
    op.create_index(
        op.f("ix_checklist_submissions_venue_id"),
        "checklist_submissions",
        ["venue_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_checklist_submissions_venue_id"), table_name="checklist_submissions")
    op.drop_index(op.f("ix_checklist_submissions_run_id"), table_name="checklist_submissions")
    op.drop_table("checklist_submissions")
    op.drop_index(op.f("ix_checklist_answers_venue_id"), table_name="checklist_answers")
    op.drop_index(op.f("ix_checklist_answers_run_id"), table_name="checklist_answers")
    op.drop_index(
        "ix_checklist_answers_out_of_range",
        table_name="checklist_answers",
        postgresql_where=sa.text("out_of_range"),
    )
    op.drop_table("checklist_answers")
    op.drop_table("sop_acknowledgements")
    op.drop_index(op.f("ix_checklist_runs_venue_id_due_at"), table_name="checklist_runs")
    op.drop_index(op.f("ix_checklist_runs_venue_id_date"), table_name="checklist_runs")
    op.drop_index(
        "ix_checklist_runs_unnotified",
        table_name="checklist_runs",
        postgresql_where=sa.text("completed_at IS NULL AND NOT is_overdue_notified"),
    )
    op.drop_table("checklist_runs")
    op.drop_index(op.f("ix_work_sessions_venue_id_work_date"), table_name="work_sessions")
    op.drop_index(
        op.f("ix_work_sessions_venue_id"),
        table_name="work_sessions",
        postgresql_where=sa.text("clock_out_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_work_sessions_shift_id"),
        table_name="work_sessions",
        postgresql_where=sa.text("shift_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_work_sessions_member_id_clock_in_at"), table_name="work_sessions")
    op.drop_table("work_sessions")
    op.drop_index(op.f("ix_time_off_venue_id_end_date"), table_name="time_off")
    op.drop_table("time_off")
    op.drop_index(
        op.f("ix_stock_movements_venue_id_kind_effective_at"), table_name="stock_movements"
    )
    op.drop_index(op.f("ix_stock_movements_member_id"), table_name="stock_movements")
    op.drop_index(op.f("ix_stock_movements_item_id_effective_at"), table_name="stock_movements")
    op.drop_index(
        op.f("ix_stock_movements_count_id"),
        table_name="stock_movements",
        postgresql_where=sa.text("count_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_stock_movements_answer_id"),
        table_name="stock_movements",
        postgresql_where=sa.text("answer_id IS NOT NULL"),
    )
    op.drop_table("stock_movements")
    op.drop_index(op.f("ix_stock_count_lines_item_id_counted_at"), table_name="stock_count_lines")
    op.drop_table("stock_count_lines")
    op.drop_table("sop_versions")
    op.drop_index(op.f("ix_shift_offers_venue_id"), table_name="shift_offers")
    op.drop_index(op.f("ix_shift_offers_swap_shift_id"), table_name="shift_offers")
    op.drop_table("shift_offers")
    op.drop_index(
        op.f("ix_punches_venue_id_member_id"),
        table_name="punches",
        postgresql_where=sa.text("review_status = 'pending'"),
    )
    op.drop_index(
        op.f("ix_punches_shift_id"),
        table_name="punches",
        postgresql_where=sa.text("shift_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_punches_request_id"),
        table_name="punches",
        postgresql_where=sa.text("request_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_punches_replaced_punch_id"),
        table_name="punches",
        postgresql_where=sa.text("replaced_punch_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_punches_member_id_work_date"), table_name="punches")
    op.drop_index(
        op.f("ix_punches_edited_by"),
        table_name="punches",
        postgresql_where=sa.text("edited_by IS NOT NULL"),
    )
    op.drop_table("punches")
    op.drop_index(op.f("ix_post_read_receipts_member_id"), table_name="post_read_receipts")
    op.drop_table("post_read_receipts")
    op.drop_index(op.f("ix_post_comments_post_id"), table_name="post_comments")
    op.drop_index(op.f("ix_post_comments_author_id"), table_name="post_comments")
    op.drop_table("post_comments")
    op.drop_index(
        op.f("ix_checklist_templates_venue_id_generated_through"), table_name="checklist_templates"
    )
    op.drop_table("checklist_templates")
    op.drop_index(op.f("ix_unavailability_venue_id"), table_name="unavailability")
    op.drop_table("unavailability")
    op.drop_index(op.f("ix_stock_counts_venue_id_completed_at"), table_name="stock_counts")
    op.drop_index(op.f("ix_stock_counts_member_id"), table_name="stock_counts")
    op.drop_table("stock_counts")
    op.drop_index(op.f("ix_sops_venue_id"), table_name="sops")
    op.drop_table("sops")
    op.drop_index(op.f("ix_shifts_venue_id_start"), table_name="shifts")
    op.drop_index(
        "ix_shifts_unreminded", table_name="shifts", postgresql_where=sa.text("reminded_at IS NULL")
    )
    op.drop_index(op.f("ix_shifts_member_id_start"), table_name="shifts")
    op.drop_table("shifts")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_posts_venue_id_kind_fixed_at_created_at"), table_name="posts")
    op.drop_index(op.f("ix_posts_venue_id_created_at"), table_name="posts")
    op.drop_index("ix_posts_pinned", table_name="posts", postgresql_where=sa.text("is_pinned"))
    op.drop_index(op.f("ix_posts_author_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_table("past_item_costs")
    op.drop_index(op.f("ix_notifications_venue_id_path"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_notifications_subject_member_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_member_id_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_member_rates_venue_id"), table_name="member_rates")
    op.drop_table("member_rates")
    op.drop_index(op.f("ix_invites_venue_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_approved_weeks_venue_id_week_start"), table_name="approved_weeks")
    op.drop_table("approved_weeks")
    op.drop_index(op.f("ix_approval_requests_venue_id_created_at"), table_name="approval_requests")
    op.drop_index(op.f("ix_approval_requests_subject_id"), table_name="approval_requests")
    op.drop_index(
        "ix_approval_requests_pending",
        table_name="approval_requests",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_approval_requests_member_id_created_at"), table_name="approval_requests")
    op.drop_table("approval_requests")
    op.drop_index(op.f("ix_push_tickets_user_id"), table_name="push_tickets")
    op.drop_index(op.f("ix_push_tickets_next_check_at"), table_name="push_tickets")
    op.drop_table("push_tickets")
    op.drop_index(op.f("ix_photos_venue_id"), table_name="photos")
    op.drop_index(
        "ix_photos_unreferenced",
        table_name="photos",
        postgresql_where=sa.text("reference_count = 0"),
    )
    op.drop_table("photos")
    op.drop_index(op.f("ix_outbox_messages_user_id"), table_name="outbox_messages")
    op.drop_index(op.f("ix_outbox_messages_kind_next_attempt_at"), table_name="outbox_messages")
    op.drop_table("outbox_messages")
    op.drop_table("muted_notification_kinds")
    op.drop_index(
        "uq_members_owner", table_name="members", postgresql_where=sa.text("role = 'owner'")
    )
    op.drop_index(op.f("ix_members_user_id"), table_name="members")
    op.drop_table("members")
    op.drop_table("magic_links")
    op.drop_table("kiosks")
    op.drop_table("items")
    op.drop_index(op.f("ix_departments_venue_id"), table_name="departments")
    op.drop_table("departments")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("venues")
    op.drop_table("users")
    op.drop_table("throttle_counters")
