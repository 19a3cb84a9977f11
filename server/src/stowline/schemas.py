"""The base class and the field types that the API schemas share."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAXIMUM_QUANTITY = 1_000_000
MAXIMUM_INTEGER = 2**31 - 1
MAXIMUM_DECIMAL_EXPONENT = 30
MAXIMUM_LINE_COUNT = 2_000
MAXIMUM_SHORT_TEXT_LENGTH = 200
MAXIMUM_LONG_TEXT_LENGTH = 5_000

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)

# PostgreSQL cannot store NUL in text.
TEXT_WITHOUT_NUL = r"^[^\x00]*$"


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def format_decimal(value: Decimal) -> str:
    return format(value, "f")


DECIMAL_AS_STRING = PlainSerializer(format_decimal, return_type=str, when_used="json")
DECIMAL_JSON_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d+)?$"})


def check_exponent(amount: Decimal) -> Decimal:
    """`max_digits` ignores zeros, so it accepts 0e-999999, which PostgreSQL cannot store."""
    exponent = int(amount.as_tuple().exponent)
    if abs(exponent) > MAXIMUM_DECIMAL_EXPONENT:
        raise ValueError(f"exponent must be within +/-{MAXIMUM_DECIMAL_EXPONENT}, got {exponent}")
    return amount


# Money is for responses. The input types add the limits of requests and imports.
Money = Annotated[Decimal, DECIMAL_AS_STRING, DECIMAL_JSON_SCHEMA]
SignedMoneyInput = Annotated[
    Decimal,
    Field(max_digits=18, decimal_places=6),
    AfterValidator(check_exponent),
    DECIMAL_AS_STRING,
    DECIMAL_JSON_SCHEMA,
]
MoneyInput = Annotated[SignedMoneyInput, Field(ge=0)]

Quantity = Annotated[int, Field(ge=0, le=MAXIMUM_QUANTITY)]
PositiveQuantity = Annotated[int, Field(ge=1, le=MAXIMUM_QUANTITY)]
Version = Annotated[int, Field(ge=0, le=MAXIMUM_INTEGER)]

SearchText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAXIMUM_SHORT_TEXT_LENGTH, pattern=TEXT_WITHOUT_NUL
    ),
]
ShortText = Annotated[SearchText, StringConstraints(min_length=1)]
LongText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAXIMUM_LONG_TEXT_LENGTH, pattern=TEXT_WITHOUT_NUL
    ),
]


def convert_to_utc(timestamp: datetime) -> datetime:
    if not EPOCH <= timestamp < LATEST_TIMESTAMP:
        raise ValueError(f"year must be from {EPOCH.year} and before {LATEST_TIMESTAMP.year}")
    return timestamp.astimezone(UTC)


def limit_to_present(timestamp: datetime) -> datetime:
    return min(timestamp, datetime.now(UTC))


Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
# For the time of an event on a device, whose clock may be ahead.
PastTimestamp = Annotated[Timestamp, AfterValidator(limit_to_present)]
