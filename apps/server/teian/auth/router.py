import asyncio
from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from teian.auth import codes, limits, schemas, service, sessions
from teian.auth.dependencies import ClientAddress, CurrentAuthSession, CurrentUser
from teian.auth.models import CodePurpose
from teian.database import AppSessionFactory, DatabaseSession, SessionFactory
from teian.emails.codes import send_code_email
from teian.settings import AppSettings, Settings

router = APIRouter(prefix="/auth", tags=["auth"])


def schedule_code_email(
    background_tasks: BackgroundTasks,
    session_factory: SessionFactory,
    settings: Settings,
    email: str,
    purpose: CodePurpose,
) -> None:
    """Send after the response, which is then the same whether or not `email` has an account."""
    limits.limit_code_requests(session_factory, settings, email)
    with session_factory.begin() as session:
        code = codes.issue_code(session, settings, email, purpose)
    if code is not None:
        # Uses asyncio's threads, so that a hanging SMTP server occupies none that run requests.
        background_tasks.add_task(
            asyncio.to_thread, send_code_email, settings, email, code, purpose
        )


@router.post("/signup", status_code=HTTPStatus.CREATED)
def sign_up(
    body: schemas.SignUpRequest,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> schemas.AuthSession:
    return service.sign_up(session_factory, settings, body, client_address)


@router.post("/login")
def sign_in(
    body: schemas.SignInRequest,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> schemas.AuthSession:
    return service.sign_in(session_factory, settings, body, client_address)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(session: DatabaseSession, auth_session: CurrentAuthSession) -> None:
    sessions.revoke_auth_session(session, auth_session.id)


@router.post("/reset-request", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(
    body: schemas.ResetRequest,
    background_tasks: BackgroundTasks,
    session_factory: AppSessionFactory,
    settings: AppSettings,
) -> None:
    schedule_code_email(background_tasks, session_factory, settings, body.email, CodePurpose.RESET)


@router.post("/reset-check", status_code=HTTPStatus.NO_CONTENT)
def check_reset_code(
    body: schemas.ResetCheck, session_factory: AppSessionFactory, settings: AppSettings
) -> None:
    """Verify a reset code without consuming it."""
    codes.verify_code(session_factory, settings, body.email, CodePurpose.RESET, body.code)


@router.post("/reset-confirm")
def confirm_password_reset(
    body: schemas.ResetConfirmation,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> schemas.AuthSession:
    """Set the password, verify the address, revoke every token and return a new one."""
    return service.reset_password(session_factory, settings, body, client_address)


@router.post("/verify-request", status_code=HTTPStatus.NO_CONTENT)
def request_email_verification(
    user: CurrentUser,
    background_tasks: BackgroundTasks,
    session_factory: AppSessionFactory,
    settings: AppSettings,
) -> None:
    purpose = CodePurpose.VERIFICATION
    schedule_code_email(background_tasks, session_factory, settings, user.email, purpose)


@router.post("/verify-confirm")
def confirm_email_verification(
    body: schemas.VerifyConfirmation,
    user: CurrentUser,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
) -> schemas.User:
    purpose = CodePurpose.VERIFICATION
    email_code = codes.verify_code(session_factory, settings, user.email, purpose, body.code)
    return schemas.User.model_validate(codes.consume_code(session, email_code))
