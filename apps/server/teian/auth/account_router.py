from http import HTTPStatus

from fastapi import APIRouter

from teian.auth import account_service, schemas
from teian.auth.dependencies import ClientAddress, CurrentAuthSession, CurrentUser
from teian.database import AppSessionFactory, DatabaseSession
from teian.settings import AppSettings
from teian.sync.dependencies import OwnerTransaction

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> schemas.User:
    return schemas.User.model_validate(user)


@router.patch("")
def update_account(body: schemas.UserUpdate, transaction: OwnerTransaction) -> schemas.User:
    with transaction as write:
        return schemas.User.model_validate(account_service.update_account(write, body))


@router.post("/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    body: schemas.PasswordChange,
    auth_session: CurrentAuthSession,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> None:
    """Set the password and revoke every token except the one of this request."""
    account_service.confirm_password(
        session_factory, settings, auth_session.user, body.current_password, client_address
    )
    account_service.change_password(session, settings, auth_session, body.new_password)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    body: schemas.AccountDeletion,
    user: CurrentUser,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> None:
    """Erase the account and all of its data at once."""
    account_service.confirm_password(session_factory, settings, user, body.password, client_address)
    account_service.delete_account(session, user)
