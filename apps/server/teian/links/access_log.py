import logging
import re

from teian.links.service import PAGES_PATH
from teian.links.tokens import TOKEN_PATTERN

# The first alternative covers a truncated token, the second one a token under a mistyped path.
TOKEN_IN_URL = re.compile(
    rf"({PAGES_PATH}/(?:item|report|ideas)/)\S+|{TOKEN_PATTERN}", re.IGNORECASE
)


def redact_link_tokens(record: logging.LogRecord) -> bool:
    """A logging filter. It keeps `args` a tuple, which uvicorn's access formatter unpacks."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            TOKEN_IN_URL.sub(r"\1[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True
