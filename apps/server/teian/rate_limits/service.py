import hashlib
import math
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from teian.clock import get_current_time
from teian.database import SessionFactory
from teian.errors import ApiError, ErrorCode
from teian.rate_limits.models import RateLimitCounter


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
    """Count one attempt. Return the rest of the window if it exceeds `limit`, otherwise None."""
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    attempt_count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key_digest=hash_key(key), attempt_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_digest],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    ).one()
    return expires_at - now if attempt_count > limit else None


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
    session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )
