from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy.orm import Session

from teian.links.tokens import parse_link_token
from teian.rate_limits.service import RateLimitError, record_attempt
from teian.settings import Settings
from teian.sync.writes import Write, begin_write

SUBMISSION_WINDOW = timedelta(minutes=1)

LinkToken = Annotated[str, Depends(parse_link_token)]


def begin_link_write(session: Session, settings: Settings, token: str, owner_id: UUID) -> Write:
    """Count a form submission, then lock the owner and expire what was loaded before the lock.

    The limit is per link, not per IP address, which a whole site can share.
    """
    limit = settings.link_submission_limit
    retry_delay = record_attempt(session, f"link:{token}", limit, SUBMISSION_WINDOW)
    if retry_delay is not None:
        raise RateLimitError(retry_delay)
    write = begin_write(session, owner_id)
    session.expire_all()
    return write
