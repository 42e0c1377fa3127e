"""Erase the correction reasons and decision notes of members who were already removed"""

from alembic import op

revision = "0004"
down_revision = "0003"

IS_REMOVED = "member_id IN (SELECT id FROM members WHERE removed_at IS NOT NULL)"


def upgrade() -> None:
    op.execute(f"UPDATE approval_requests SET note = '', decision_note = '' WHERE {IS_REMOVED}")
    for table_name in ("punches", "work_sessions"):
        op.execute(
            f"UPDATE {table_name} SET edit_reason = 'Reason erased' "
            f"WHERE edit_reason IS NOT NULL AND {IS_REMOVED}"
        )


def downgrade() -> None:
    """The schema is unchanged, and erased text cannot be restored."""
