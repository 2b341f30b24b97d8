"""The field types of the auth and account schemas."""

import re
import unicodedata
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field

from teian.auth.codes import CODE_LENGTH
from teian.auth.passwords import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH

CODE_SEPARATORS = re.compile(r"[\W_]")


def normalize_password(password: str) -> str:
    """Compose accents, which keyboards encode differently, then apply the byte limit."""
    normalized_password = unicodedata.normalize("NFC", password)
    if len(normalized_password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return normalized_password


def normalize_code(value: object) -> object:
    if not isinstance(value, str):
        return value
    return CODE_SEPARATORS.sub("", unicodedata.normalize("NFKC", value))


@cache
def list_time_zones() -> frozenset[str]:
    return frozenset(available_timezones())


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("timeZone must be an IANA time zone name, such as Europe/Berlin")
    return name


Password = Annotated[
    str, Field(min_length=1, max_length=MAX_PASSWORD_BYTES), AfterValidator(normalize_password)
]
NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_BYTES),
    AfterValidator(normalize_password),
]
Code = Annotated[
    str,
    Field(min_length=CODE_LENGTH, max_length=CODE_LENGTH, pattern=r"^[0-9]+$"),
    BeforeValidator(normalize_code),
]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
