from datetime import timedelta

from sqlalchemy.orm import Session

from teian.database import SessionFactory
from teian.rate_limits.service import enforce_rate_limit, reset_rate_limit
from teian.settings import Settings

PASSWORD_WINDOW = timedelta(minutes=15)
HOURLY_WINDOW = timedelta(hours=1)


def build_password_key(email: str, client_address: str) -> str:
    return f"password:{client_address}:{email}"


def limit_password_attempts(
    session_factory: SessionFactory, settings: Settings, email: str, client_address: str
) -> None:
    """Count the attempt before it is verified, so that parallel guesses cannot exceed the limit."""
    key = build_password_key(email, client_address)
    enforce_rate_limit(session_factory, key, settings.sign_in_failure_limit, PASSWORD_WINDOW)


def reset_password_attempts(session: Session, email: str, client_address: str) -> None:
    reset_rate_limit(session, build_password_key(email, client_address))


def limit_code_requests(session_factory: SessionFactory, settings: Settings, email: str) -> None:
    enforce_rate_limit(session_factory, f"code:{email}", settings.code_request_limit, HOURLY_WINDOW)


def limit_sign_ups(
    session_factory: SessionFactory, settings: Settings, client_address: str
) -> None:
    key = f"sign-up:{client_address}"
    enforce_rate_limit(session_factory, key, settings.sign_up_limit, HOURLY_WINDOW)
