"""A token is a signed reference to a row in auth_sessions; deleting the row revokes it."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session, joinedload

from teian.auth.models import AuthSession
from teian.clock import get_current_time
from teian.database import SessionFactory
from teian.errors import ApiError, ErrorCode
from teian.settings import Settings

TOKEN_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=30)
# last_used_at is written at most this often, so that nearly every request only reads.
RENEWAL_INTERVAL = timedelta(hours=1)

# Built once, because every private request executes it.
SELECT_AUTH_SESSION = (
    select(AuthSession)
    .options(joinedload(AuthSession.user, innerjoin=True))
    .where(AuthSession.id == bindparam("auth_session_id"))
)


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            ErrorCode.INVALID_TOKEN,
            "the bearer token is missing, invalid, expired or revoked",
            {"WWW-Authenticate": "Bearer"},
        )


def create_session_token(session: Session, settings: Settings, user_id: UUID) -> str:
    auth_session = AuthSession(id=uuid4(), user_id=user_id)
    session.add(auth_session)
    claims = {"sid": str(auth_session.id)}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
    return UUID(claims["sid"])


def get_active_auth_session(session: Session, auth_session_id: UUID) -> AuthSession:
    auth_session = session.scalar(SELECT_AUTH_SESSION, {"auth_session_id": auth_session_id})
    if auth_session is None or get_current_time() - auth_session.last_used_at >= IDLE_TIMEOUT:
        raise InvalidTokenError
    return auth_session


def renew_auth_session(session_factory: SessionFactory, auth_session: AuthSession) -> None:
    """Commit separately: a lock on this row ahead of the user's could deadlock a revocation."""
    now = get_current_time()
    if now - auth_session.last_used_at < RENEWAL_INTERVAL:
        return
    with session_factory.begin() as session:
        session.execute(
            update(AuthSession).where(AuthSession.id == auth_session.id).values(last_used_at=now)
        )


def revoke_auth_session(session: Session, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def revoke_user_sessions(session: Session, user_id: UUID, except_id: UUID | None = None) -> None:
    session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != except_id)
    )


def delete_idle_sessions(session: Session) -> None:
    cutoff = get_current_time() - IDLE_TIMEOUT
    session.execute(delete(AuthSession).where(AuthSession.last_used_at <= cutoff))
