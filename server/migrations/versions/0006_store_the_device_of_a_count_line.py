"""Store the device and the device's time of each stock count line"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("stock_count_lines", sa.Column("device_id", sa.Uuid(), nullable=True))
    op.add_column(
        "stock_count_lines", sa.Column("device_at", sa.DateTime(timezone=True), nullable=True)
    )


def downgrade() -> None:
    op.drop_column("stock_count_lines", "device_at")
    op.drop_column("stock_count_lines", "device_id")
