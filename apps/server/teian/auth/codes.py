"""The single-use codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from teian.auth.models import CodePurpose, EmailCode, User
from teian.clock import get_current_time
from teian.database import SessionFactory
from teian.emails.queue import release_delayed_email_jobs
from teian.errors import ApiError, ErrorCode
from teian.settings import Settings

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.BAD_REQUEST,
            ErrorCode.INVALID_CODE,
            f"code is incorrect, expired, used, or locked after {MAX_FAILED_ATTEMPTS} failures",
        )


def hash_code(settings: Settings, email: str, purpose: CodePurpose, code: str) -> str:
    """Use a keyed hash, because an unkeyed hash of 8 digits is reversed by enumeration."""
    secret_key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, f"code:{purpose}:{email}:{code}".encode(), "sha256").hex()


def issue_code(
    session: Session, settings: Settings, email: str, purpose: CodePurpose
) -> str | None:
    """Return a code that replaces the previous one, or None if `email` has no account."""
    user_id = session.scalar(select(User.id).where(User.email == email).with_for_update(read=True))
    if user_id is None:
        return None
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_code(settings, email, purpose, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    session.execute(
        insert(EmailCode)
        .values(user_id=user_id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[EmailCode.user_id, EmailCode.purpose], set_=values)
    )
    return code


def verify_code(
    session_factory: SessionFactory, settings: Settings, email: str, purpose: CodePurpose, code: str
) -> EmailCode:
    """Return the matching row. A mismatch is committed here, before the request fails."""
    code_hash = hash_code(settings, email, purpose, code)
    with session_factory.begin() as session:
        email_code = session.scalar(
            select(EmailCode)
            .join(User)
            .where(
                User.email == email,
                EmailCode.purpose == purpose,
                EmailCode.expires_at > get_current_time(),
                EmailCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
            )
            .with_for_update(of=EmailCode)
        )
        if email_code is not None:
            if hmac.compare_digest(email_code.code_hash, code_hash):
                return email_code
            email_code.failed_attempt_count += 1
    raise InvalidCodeError


def consume_code(session: Session, email_code: EmailCode) -> User:
    """Delete a verified code and mark the address as verified. Return the locked user."""
    user = session.get(User, email_code.user_id, with_for_update=True, populate_existing=True)
    deleted_purpose = session.scalar(
        delete(EmailCode)
        .where(EmailCode.user_id == email_code.user_id, EmailCode.code_hash == email_code.code_hash)
        .returning(EmailCode.purpose)
    )
    if user is None or deleted_purpose is None:
        raise InvalidCodeError
    if user.email_verified_at is None:
        user.email_verified_at = get_current_time()
        release_delayed_email_jobs(session, user.id)
    return user
