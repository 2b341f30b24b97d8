import re
import secrets
from http import HTTPStatus

from teian.errors import ApiError, ErrorCode

TOKEN_BYTE_COUNT = 16
TOKEN_PATTERN = f"[0-9a-f]{{{TOKEN_BYTE_COUNT * 2}}}"


class InvalidLinkError(ApiError):
    """Unknown, revoked and expired links are indistinguishable on purpose."""

    def __init__(self) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, "the link token is not valid")


def generate_link_token() -> str:
    # Hexadecimal, because mail and chat clients drop a trailing "-" or "_" from a detected URL.
    return secrets.token_hex(TOKEN_BYTE_COUNT)


def parse_link_token(token: str) -> str:
    """Ignore letter case, and the punctuation or space that was copied after the URL."""
    match = re.fullmatch(rf"({TOKEN_PATTERN})\W*", token.lower())
    if match is None:
        raise InvalidLinkError
    return match[1]
