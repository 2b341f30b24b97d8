from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from teian.auth import sessions
from teian.auth.models import AuthSession, User
from teian.database import AppSessionFactory, DatabaseSession

bearer_scheme = HTTPBearer(auto_error=False)


async def get_auth_session_id(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    if credentials is None:
        raise sessions.InvalidTokenError
    return sessions.decode_session_token(request.app.state.settings, credentials.credentials)


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


def get_current_auth_session(
    auth_session_id: AuthSessionId, session: DatabaseSession, session_factory: AppSessionFactory
) -> AuthSession:
    auth_session = sessions.get_active_auth_session(session, auth_session_id)
    sessions.renew_auth_session(session_factory, auth_session)
    return auth_session


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


async def get_client_address(request: Request) -> str:
    """Return the peer's IP address, or the one that a proxy trusted by uvicorn forwarded."""
    return request.client.host if request.client else "unknown"


CurrentUser = Annotated[User, Depends(get_current_user)]
ClientAddress = Annotated[str, Depends(get_client_address)]
