from datetime import datetime
from uuid import UUID

from teian.auth.fields import Code, NewPassword, Password, TimeZone
from teian.schemas import ApiSchema, EmailAddress, HexColor, Omittable, PersonName
from teian.sync.schemas import QueuedWrite


class User(ApiSchema):
    id: UUID
    email: str
    display_name: str
    default_color: str
    email_verified_at: datetime | None
    reminders_enabled: bool
    time_zone: str
    created_at: datetime
    updated_at: datetime


class AuthSession(ApiSchema):
    token: str
    user: User


class SignUpRequest(ApiSchema):
    email: EmailAddress
    password: NewPassword
    display_name: PersonName


class SignInRequest(ApiSchema):
    email: EmailAddress
    password: Password


class ResetRequest(ApiSchema):
    email: EmailAddress


class ResetCheck(ResetRequest):
    code: Code


class ResetConfirmation(ResetCheck):
    password: NewPassword


class VerifyConfirmation(ApiSchema):
    code: Code


class UserUpdate(QueuedWrite):
    display_name: Omittable[PersonName] = None
    default_color: Omittable[HexColor] = None
    reminders_enabled: Omittable[bool] = None
    time_zone: Omittable[TimeZone] = None


class PasswordChange(ApiSchema):
    current_password: Password
    new_password: NewPassword


class AccountDeletion(ApiSchema):
    password: Password
