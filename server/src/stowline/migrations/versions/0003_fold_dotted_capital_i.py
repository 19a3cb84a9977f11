"""Store "İ" as a plain "i" in the search columns, as `search_text.fold_case` does."""

import sqlalchemy as sa
from alembic import op

revision: str = "0003"
down_revision: str | None = "0002"

REPLACE_DOTTED_I = """
    UPDATE {table_name} SET search_text = replace(search_text, :dotted_i, 'i')
    WHERE strpos(search_text, :dotted_i) > 0
"""


def upgrade() -> None:
    for table_name in ("orders", "shipments"):
        statement = sa.text(REPLACE_DOTTED_I.format(table_name=table_name))
        op.execute(statement.bindparams(dotted_i="i\N{COMBINING DOT ABOVE}"))
