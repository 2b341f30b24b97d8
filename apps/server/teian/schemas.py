"""The base class and the field types that the schemas of every domain share."""

import re
from datetime import date
from functools import lru_cache
from typing import Annotated, TypeAlias, TypeVar

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

LINE_BREAK = re.compile(r"\r\n|[\r\v\f\x85\u2028\u2029]")
NO_BREAK_SPACE = re.compile(r"[\u00a0\u202f]")
# Includes NUL, which PostgreSQL cannot store. Persian and emoji need U+200C and U+200D.
INVISIBLE_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f\u200b\u2060\ufeff]")
# Contact and mail apps put these around a copied address.
DIRECTION_MARK = re.compile(r"[\u200e\u200f\u202a-\u202e\u2066-\u2069]")
VISIBLE_SPAN = re.compile(r"[^\s\u200c-\u200f](.*[^\s\u200c-\u200f])?", re.DOTALL)
SUPPORTED_YEARS = range(1900, 3000)


class ApiSchema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def normalize_multiline_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    text = NO_BREAK_SPACE.sub(" ", LINE_BREAK.sub("\n", value))
    trimmed = VISIBLE_SPAN.search(INVISIBLE_CHARACTER.sub("", text))
    return trimmed.group() if trimmed else ""


def normalize_single_line_text(value: object) -> object:
    text = normalize_multiline_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


# Validation takes longer than a database query, and a team assigns the same few addresses.
@lru_cache(maxsize=1024)
def normalize_email_address(address: str) -> str:
    bare_address = DIRECTION_MARK.sub("", address).strip()
    return validate_email(bare_address, check_deliverability=False).normalized.lower()


def check_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"year must be from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}")
    return value


# These follow the length constraint in `Annotated`, so that it applies to the normalized text.
SINGLE_LINE = BeforeValidator(normalize_single_line_text)
MULTILINE = BeforeValidator(normalize_multiline_text)

Title = Annotated[str, Field(min_length=1, max_length=120), SINGLE_LINE]
PersonName = Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]
OptionalPersonName = Annotated[str, Field(max_length=60), SINGLE_LINE]
CalendarDate = Annotated[date, AfterValidator(check_year)]
HexColor = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$"), AfterValidator(str.upper)]
EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    SINGLE_LINE,
    AfterValidator(normalize_email_address),
]

ValueT = TypeVar("ValueT")
# A PATCH field that cannot be cleared: None means that the request omitted it.
Omittable: TypeAlias = ValueT | SkipJsonSchema[None]
