"""Keep offline checklist answers across template edits, and store each run's subject"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

FILL_SUBJECTS = """
    UPDATE checklist_runs AS run SET subject = coalesce(
        (
            SELECT left(answer.text, 120) FROM checklist_answers AS answer
            WHERE answer.run_id = run.id AND answer.item_id = (run.items -> 0 ->> 'id')::uuid
            ORDER BY answer.effective_at DESC, answer.arrival_index DESC LIMIT 1
        ),
        ''
    )
    WHERE run.has_answers AND run.items -> 0 ->> 'kind' = 'text'
"""


def upgrade() -> None:
    op.add_column(
        "checklist_templates",
        sa.Column("earlier_item_lists", postgresql.JSONB(), server_default="[]", nullable=False),
    )
    op.add_column(
        "checklist_runs",
        sa.Column("is_withdrawn", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "checklist_runs", sa.Column("subject", sa.Text(), server_default="", nullable=False)
    )
    op.execute(FILL_SUBJECTS)


def downgrade() -> None:
    op.execute("DELETE FROM checklist_runs WHERE is_withdrawn")
    op.drop_column("checklist_runs", "subject")
    op.drop_column("checklist_runs", "is_withdrawn")
    op.drop_column("checklist_templates", "earlier_item_lists")
