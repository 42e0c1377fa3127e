"""Create the extensions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # btree_gist backs the constraint against overlapping shifts; unaccent backs text search.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")


def downgrade() -> None:
    op.execute("DROP EXTENSION unaccent")
    op.execute("DROP EXTENSION btree_gist")
