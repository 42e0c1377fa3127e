"""Store the hash of the PIN that each member's current PIN replaced"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("members", sa.Column("replaced_pin_hash", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("members", "replaced_pin_hash")
