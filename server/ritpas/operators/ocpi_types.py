"""Field types that the OCPI modules share."""

from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    StringConstraints,
    ValidationError,
    model_validator,
)

OCPI_VERSION = "2.2.1"
MAX_REPORTED_PROBLEM_COUNT = 5


def convert_to_utc(timestamp: datetime) -> datetime:
    """An OCPI timestamp without an offset is in UTC."""
    try:
        return timestamp.replace(tzinfo=timestamp.tzinfo or UTC).astimezone(UTC)
    except OverflowError as error:
        raise ValueError(f"timestamp={timestamp} is out of range") from error


def format_ocpi_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


def describe_validation_error(error: ValidationError) -> str:
    """Name the invalid fields in one line, without their values."""
    return "; ".join(
        f"{'.'.join(map(str, item['loc']))}: {item['msg'].removeprefix('Value error, ')}".lstrip(
            ": "
        )
        for item in error.errors()[:MAX_REPORTED_PROBLEM_COUNT]
    )


OcpiTimestamp = Annotated[datetime, AfterValidator(convert_to_utc)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
PartyId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9]{3}$", to_upper=True)]
# OCPI allows 36 characters; operators exceed that. Compare case-insensitively.
OcpiId = Annotated[str, StringConstraints(min_length=1, max_length=255)]


class OcpiModel(BaseModel):
    """An inbound object. Unknown fields are ignored, and null means omitted."""

    model_config = ConfigDict(
        allow_inf_nan=False, coerce_numbers_to_str=True, hide_input_in_errors=True
    )

    @model_validator(mode="before")
    @classmethod
    def drop_null_fields(cls, values: Any) -> Any:
        if not isinstance(values, dict):
            return values
        return {name: value for name, value in values.items() if value is not None}
