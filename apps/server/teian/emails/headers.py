"""Mail headers whose values come from users."""

import re
from dataclasses import dataclass
from email.header import Header
from email.policy import Policy
from functools import lru_cache

from email_validator import validate_email

WHITESPACE_OR_CONTROL = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")


@dataclass(frozen=True)
class EncodedHeader:
    """A header that `EmailMessage` writes verbatim.

    `EmailMessage` decodes RFC 2047 encoded words in a `str` value, so a title or an address that
    contains `=?utf-8?q?=0A?=` would start a new header. It does not parse a value that has `name`
    and `fold`.
    """

    name: str
    value: str

    def fold(self, *, policy: Policy) -> str:
        return f"{self.name}: {policy.linesep.join(self.value.splitlines())}{policy.linesep}"


def build_subject_header(subject: str) -> EncodedHeader:
    single_line = WHITESPACE_OR_CONTROL.sub(" ", subject).strip()
    # Encoding a literal "=?" keeps the recipient's client from decoding it too.
    is_plain = single_line.isascii() and "=?" not in single_line
    header = Header(single_line, "us-ascii" if is_plain else "utf-8", header_name="Subject")
    return EncodedHeader("Subject", header.encode())


def build_address_header(name: str, address: str) -> EncodedHeader:
    return EncodedHeader(name, encode_address(address))


# Each message encodes three addresses, and validation is slow.
@lru_cache(maxsize=1024)
def encode_address(address: str) -> str:
    """Return `address` with an IDNA domain, which needs no SMTPUTF8 support from the server."""
    validated = validate_email(address, check_deliverability=False)
    return validated.ascii_email or validated.normalized
