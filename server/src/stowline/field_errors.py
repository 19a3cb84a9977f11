"""Words Pydantic's validation errors for the people who fill in a form or a spreadsheet."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

MESSAGE_TEMPLATES = {
    "missing": "Enter a value.",
    "string_too_short": "Enter a value.",
    "string_too_long": "Use at most {max_length} characters.",
    "string_pattern_mismatch": "Remove the characters that are not allowed here.",
    "too_long": "Use at most {max_length} entries.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
    "decimal_parsing": "Enter a number, such as 1234.50.",
    "finite_number": "Enter a number, such as 1234.50.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "decimal_max_digits": "Use at most {max_digits} digits.",
    "decimal_whole_digits": "Use at most {whole_digits} digits before the decimal point.",
    "date_from_datetime_parsing": "Enter a date.",
    "uuid_parsing": "Choose one of the options.",
    "enum": "Use {expected}.",
    "value_error": "{error}",
}


def describe_field_error(error: ErrorDetails) -> str:
    template = MESSAGE_TEMPLATES.get(error["type"])
    return template.format(**error.get("ctx", {})) if template else f"{error['msg']}."


def get_field_errors(error: ValidationError) -> dict[str, str]:
    """Map each invalid field's dotted path to its message. The whole model's path is empty."""
    return {".".join(map(str, item["loc"])): describe_field_error(item) for item in error.errors()}
