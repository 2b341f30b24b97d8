"""The encoding of header values that come from users."""

import re
from email.header import Header
from functools import lru_cache

from email_validator import validate_email

WHITESPACE_OR_CONTROL = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")


def encode_subject(subject: str) -> str:
    single_line = WHITESPACE_OR_CONTROL.sub(" ", subject).strip()
    # Encoding a literal "=?" keeps the recipient's client from decoding it.
    is_plain = single_line.isascii() and "=?" not in single_line
    return Header(single_line, "us-ascii" if is_plain else "utf-8", header_name="Subject").encode()


# Each message encodes three addresses, and validation is slow.
@lru_cache(maxsize=1024)
def encode_address(address: str) -> str:
    """Return `address` with an IDNA domain, which needs no SMTPUTF8 support from the server."""
    validated = validate_email(address, check_deliverability=False)
    return validated.ascii_email or validated.normalized
