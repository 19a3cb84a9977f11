from stowline.imports.kinds.registry import IMPORTERS, ImportKind
from stowline.spreadsheet_output import format_csv_rows


def create_template(kind: ImportKind) -> str:
    """Return a CSV file with the kind's header and one example row."""
    columns = IMPORTERS[kind].columns
    return format_csv_rows(
        [[column.name for column in columns], [column.example for column in columns]]
    )
