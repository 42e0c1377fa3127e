"""The base class and field types of request and response bodies."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID, uuid4

from fastapi import Query
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    model_validator,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2099
MAX_RANGE_DAYS = 366
MAX_DECIMAL_EXPONENT = 100


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class RecordCreate(ApiModel):
    """A client that sends `id` gets the first record on a retry, instead of a second one."""

    id: UUID = Field(default_factory=uuid4)


def reject_nul(value: str) -> str:
    """PostgreSQL cannot store the NUL character."""
    if "\x00" in value:
        raise ValueError("This contains a character that can't be saved.")
    return value


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value


def reject_extreme_exponent(value: Decimal) -> Decimal:
    """A value such as 0e-999999 passes every bound, yet PostgreSQL cannot store it."""
    if abs(value.adjusted()) > MAX_DECIMAL_EXPONENT:
        raise ValueError("Enter an ordinary number.")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=120),
    AfterValidator(reject_nul),
]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=120), AfterValidator(reject_nul)
]
Note = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2000), AfterValidator(reject_nul)
]
RequiredNote = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=2000),
    AfterValidator(reject_nul),
]
LongText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=5000),
    AfterValidator(reject_nul),
]

# Request types. Responses use plain `date` and `datetime`.
LocalDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]

# An id in a long list. Pydantic's default serializer is 3 times slower on asyncpg's UUID subclass.
RowId = Annotated[
    UUID,
    PlainSerializer(str, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "format": "uuid"}),
]

# A Decimal in the server and a JSON number on the wire.
Number = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]
# A number in a request. Bound it with `Field`.
EnteredNumber = Annotated[Number, AfterValidator(reject_extreme_exponent)]
Quantity = Annotated[EnteredNumber, Field(gt=-(10**9), lt=10**9, decimal_places=3)]


class DateRange(ApiModel):
    """An inclusive range of venue dates. Subclass it to add query parameters."""

    start_date: LocalDate
    end_date: LocalDate

    @model_validator(mode="after")
    def validate_length(self) -> Self:
        day_count = (self.end_date - self.start_date).days + 1
        if day_count < 1:
            raise ValueError("The end date can't be before the start date.")
        if day_count > MAX_RANGE_DAYS:
            raise ValueError(f"Choose at most {MAX_RANGE_DAYS} days.")
        return self


DateRangeQuery = Annotated[DateRange, Query()]
