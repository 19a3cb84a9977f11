import csv
import io

from stowline.imports.kinds.registry import IMPORTERS, ImportKind


def create_template(kind: ImportKind) -> str:
    """Return a CSV file with the kind's header and one example row."""
    columns = IMPORTERS[kind].columns
    output = io.StringIO()
    csv.writer(output).writerows(
        [[column.name for column in columns], [column.example for column in columns]]
    )
    return output.getvalue()
