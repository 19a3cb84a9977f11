from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints

MAXIMUM_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    return validate_email(email, check_deliverability=False).normalized.lower()


EmailAddress = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAXIMUM_EMAIL_LENGTH),
    AfterValidator(normalize_email),
]
