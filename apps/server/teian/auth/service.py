"""The flows that end in a new token.

Each takes a session factory and hashes between short transactions: bcrypt takes about a quarter
of a second, and a burst of sign-ins must not occupy the connection pool for that long.
"""

from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from teian.auth import codes, limits, schemas
from teian.auth.models import CodePurpose, User
from teian.auth.passwords import (
    check_password_is_uncommon,
    hash_new_password,
    hash_password,
    verify_password,
)
from teian.auth.sessions import create_session_token, revoke_user_sessions
from teian.database import SessionFactory
from teian.errors import ApiError, ConflictError, ErrorCode
from teian.settings import Settings


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            ErrorCode.INVALID_CREDENTIALS,
            "email and password do not match an account",
        )


def start_auth_session(session: Session, settings: Settings, user: User) -> schemas.AuthSession:
    token = create_session_token(session, settings, user.id)
    return schemas.AuthSession(token=token, user=schemas.User.model_validate(user))


def sign_up(
    session_factory: SessionFactory,
    settings: Settings,
    body: schemas.SignUpRequest,
    client_address: str,
) -> schemas.AuthSession:
    # Checked first, so that a team behind one IP address loses no sign-up to a refused password.
    check_password_is_uncommon(body.password)
    limits.limit_sign_ups(session_factory, settings, client_address)
    password_hash = hash_password(body.password, settings.bcrypt_cost)
    with session_factory.begin() as session:
        user = session.scalar(
            insert(User)
            .values(email=body.email, password_hash=password_hash, display_name=body.display_name)
            .on_conflict_do_nothing(index_elements=[User.email])
            .returning(User)
        )
        if user is None:
            raise ConflictError(ErrorCode.EMAIL_TAKEN, "an account with this email exists")
        return start_auth_session(session, settings, user)


def sign_in(
    session_factory: SessionFactory,
    settings: Settings,
    body: schemas.SignInRequest,
    client_address: str,
) -> schemas.AuthSession:
    limits.limit_password_attempts(session_factory, settings, body.email, client_address)
    with session_factory() as session:
        password_hash = session.scalar(select(User.password_hash).where(User.email == body.email))
    if password_hash is None:
        # Takes as long as a verification, so that timing does not reveal unknown addresses.
        hash_password(body.password, settings.bcrypt_cost)
        raise InvalidCredentialsError
    if not verify_password(body.password, password_hash):
        raise InvalidCredentialsError

    with session_factory.begin() as session:
        # A reset that committed during the verification must not be followed by a new token.
        user = session.scalar(
            select(User)
            .where(User.email == body.email, User.password_hash == password_hash)
            .with_for_update(read=True)
        )
        if user is None:
            raise InvalidCredentialsError
        limits.reset_password_attempts(session, body.email, client_address)
        return start_auth_session(session, settings, user)


def reset_password(
    session_factory: SessionFactory,
    settings: Settings,
    body: schemas.ResetConfirmation,
    client_address: str,
) -> schemas.AuthSession:
    email_code = codes.verify_code(
        session_factory, settings, body.email, CodePurpose.RESET, body.code
    )
    password_hash = hash_new_password(body.password, settings.bcrypt_cost)
    with session_factory.begin() as session:
        user = codes.consume_code(session, email_code)
        user.password_hash = password_hash
        revoke_user_sessions(session, user.id)
        limits.reset_password_attempts(session, body.email, client_address)
        return start_auth_session(session, settings, user)
