import hashlib
import math
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import bindparam, case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from teian.clock import get_current_time
from teian.database import SessionFactory
from teian.errors import ApiError, ErrorCode
from teian.rate_limits.models import RateLimitCounter

IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
WINDOW_END = bindparam("window_end", type_=RateLimitCounter.expires_at.type)
COUNT_ATTEMPT = (
    insert(RateLimitCounter)
    .values(key_digest=bindparam("digest"), attempt_count=1, expires_at=WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key_digest],
        set_={
            "attempt_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.attempt_count + 1),
            "expires_at": case((IS_EXPIRED, WINDOW_END), else_=RateLimitCounter.expires_at),
        },
        where=IS_EXPIRED | (RateLimitCounter.attempt_count < bindparam("attempt_limit")),
    )
    .returning(RateLimitCounter.attempt_count)
)


class RateLimitError(ApiError):
    def __init__(self, retry_delay: timedelta) -> None:
        retry_seconds = math.ceil(retry_delay.total_seconds())
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            ErrorCode.RATE_LIMITED,
            f"rate limit exceeded; retry after {retry_seconds} seconds",
            {"Retry-After": str(retry_seconds)},
        )


def hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


def record_attempt(session: Session, key: str, limit: int, window: timedelta) -> timedelta | None:
    """Count one attempt, or return the rest of the window if `limit` has been reached.

    A refused attempt is not counted, so that raising `limit` allows the whole difference.
    """
    now = get_current_time()
    key_digest = hash_key(key)
    attempt_count = session.connection().scalar(
        COUNT_ATTEMPT,
        {"digest": key_digest, "now": now, "window_end": now + window, "attempt_limit": limit},
    )
    if attempt_count is not None:
        return None
    return session.get_one(RateLimitCounter, key_digest).expires_at - now


def enforce_rate_limit(
    session_factory: SessionFactory, key: str, limit: int, window: timedelta
) -> None:
    """Count one attempt in its own transaction, so that a request that fails still counts."""
    with session_factory.begin() as session:
        retry_delay = record_attempt(session, key, limit, window)
    if retry_delay is not None:
        raise RateLimitError(retry_delay)


def reset_rate_limit(session: Session, key: str) -> None:
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_digest == hash_key(key)))


def delete_expired_counters(session: Session) -> None:
    """Skip locked rows: waiting for one while holding others could deadlock two writers."""
    expired_keys = (
        select(RateLimitCounter.key_digest)
        .where(RateLimitCounter.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_digest.in_(expired_keys)))
