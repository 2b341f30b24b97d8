from teian.auth.sessions import delete_idle_sessions
from teian.database import SessionFactory
from teian.rate_limits.service import delete_expired_counters


def delete_expired_auth_rows(session_factory: SessionFactory) -> None:
    for delete_rows in (delete_idle_sessions, delete_expired_counters):
        with session_factory.begin() as session:
            delete_rows(session)
