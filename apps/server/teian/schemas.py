"""The base class and the field types that the schemas of every domain share."""

import re
from datetime import date
from typing import Annotated, TypeAlias, TypeVar

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

# Whitespace and the zero-width characters that pasted text carries at its ends.
TRIMMED_CHARACTERS = (
    "\t\n \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u200b\u200c\u200d\u200e\u200f\u202f\u205f\u2060\u3000\ufeff"
)
LINE_BREAK = re.compile(r"\r\n|[\r\v\f\x85\u2028\u2029]")
# Includes NUL, which PostgreSQL cannot store.
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\x7f]")
LINE_BREAKS_AND_TABS = re.compile(r"[\n\t]+")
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
    return CONTROL_CHARACTER.sub("", LINE_BREAK.sub("\n", value)).strip(TRIMMED_CHARACTERS)


def normalize_single_line_text(value: object) -> object:
    text = normalize_multiline_text(value)
    return LINE_BREAKS_AND_TABS.sub(" ", text) if isinstance(text, str) else text


def normalize_email_address(address: str) -> str:
    return validate_email(address, check_deliverability=False).normalized.lower()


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
