"""The base class and field types that all request, response and event schemas share."""

import re
from datetime import UTC, datetime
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

from twodown.clock import truncate_to_milliseconds

CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def reject_control_characters(text: str) -> str:
    if match := CONTROL_CHARACTER.search(text):
        raise ValueError(f"text must not contain control character U+{ord(match[0]):04X}")
    return text


def normalize_timestamp(timestamp: datetime) -> datetime:
    if not 1970 <= timestamp.year < 9999:
        raise ValueError(f"year must be 1970-9998, got {timestamp.year}")
    return truncate_to_milliseconds(timestamp.astimezone(UTC))


def format_timestamp(timestamp: datetime) -> str:
    """Format as JavaScript's toISOString does, so that timestamps also sort as strings."""
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def constrain_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Trim the text, then limit its length in code points."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


Printable = AfterValidator(reject_control_characters)
DisplayName = Annotated[str, constrain_text(24), Printable]
HoleNumber = Annotated[int, Field(ge=1, le=18)]
Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


class Event(Schema):
    """A frame on a round's or a duel's socket. Subclasses add a literal `type`."""

    revision: int
