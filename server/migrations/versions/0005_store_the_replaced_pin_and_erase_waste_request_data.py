"""Store each member's replaced PIN hash, and erase the obsolete data of waste requests

That data is the note of a removed member, and the photo of a declined or withdrawn request.
"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

ERASE_NOTES = """
    UPDATE approval_requests SET payload = payload || '{"note": ""}'
    WHERE kind = 'waste_above_stock'
        AND member_id IN (SELECT id FROM members WHERE removed_at IS NOT NULL)
"""
RELEASE_PHOTOS = """
    UPDATE photos SET reference_count = reference_count - closed.request_count
    FROM (
        SELECT (payload ->> 'photoId')::uuid AS photo_id, count(*) AS request_count
        FROM approval_requests
        WHERE kind = 'waste_above_stock' AND status IN ('declined', 'withdrawn')
        GROUP BY photo_id
    ) AS closed
    WHERE photos.id = closed.photo_id
"""


def upgrade() -> None:
    op.add_column("members", sa.Column("replaced_pin_hash", sa.Text(), nullable=True))
    op.execute(ERASE_NOTES)
    op.execute(RELEASE_PHOTOS)


def downgrade() -> None:
    op.drop_column("members", "replaced_pin_hash")
