from http import HTTPStatus

from sqlalchemy import delete
from sqlalchemy.orm import Session

from teian.auth import limits, schemas
from teian.auth.models import AuthSession, User
from teian.auth.passwords import hash_new_password, verify_password
from teian.auth.sessions import revoke_user_sessions
from teian.database import SessionFactory
from teian.errors import ApiError, ErrorCode
from teian.settings import Settings
from teian.sync.writes import Write, begin_write, record_edit


class WrongPasswordError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.FORBIDDEN, ErrorCode.WRONG_PASSWORD, "the current password is incorrect"
        )


def update_account(write: Write, body: schemas.UserUpdate) -> User:
    # Authentication loaded the user before the lock was taken.
    user = write.session.get_one(User, write.owner_id, populate_existing=True)
    if not write.is_replay:
        record_edit(user, body.updated_at)
        for name, value in body.model_dump(by_alias=False, exclude_none=True).items():
            setattr(user, name, value)
    return user


def confirm_password(
    session_factory: SessionFactory,
    settings: Settings,
    user: User,
    password: str,
    client_address: str,
) -> None:
    """Share the sign-in limit, so that a stolen token allows no additional password guesses."""
    limits.limit_password_attempts(session_factory, settings, user.email, client_address)
    if not verify_password(password, user.password_hash):
        raise WrongPasswordError
    with session_factory.begin() as session:
        limits.reset_password_attempts(session, user.email, client_address)


def change_password(
    session: Session, settings: Settings, auth_session: AuthSession, new_password: str
) -> None:
    user = auth_session.user
    confirmed_hash = user.password_hash
    new_hash = hash_new_password(new_password, settings.bcrypt_cost)
    begin_write(session, user.id)
    session.refresh(user)
    # A reset that committed during the hashing takes precedence.
    if user.password_hash != confirmed_hash:
        raise WrongPasswordError
    user.password_hash = new_hash
    revoke_user_sessions(session, user.id, except_id=auth_session.id)


def delete_account(session: Session, user: User) -> None:
    """Erase the user. Every row that they own follows through ON DELETE CASCADE."""
    session.execute(delete(User).where(User.id == user.id))
