from email.utils import parseaddr
from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    NonNegativeFloat,
    PositiveFloat,
    PositiveInt,
    SecretStr,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_on_commas(value: object) -> object:
    if not isinstance(value, str):
        return value
    return [part.strip() for part in value.split(",") if part.strip()]


def remove_trailing_slash(url: str) -> str:
    return url.rstrip("/")


def check_sender(sender: str) -> str:
    address = parseaddr(sender)[1]
    if "@" not in address or not address.isascii():
        raise ValueError("must contain an ASCII address, as in: Teian <teian@example.com>")
    return sender


BaseUrl = Annotated[str, Field(pattern=r"^https?://\S+$"), AfterValidator(remove_trailing_slash)]
COMMA_SEPARATED = BeforeValidator(split_on_commas)


class DatabaseSettings(BaseSettings):
    """The subset of the environment that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=15, ge=1, le=30)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable with the same name in upper case."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    cors_origins: Annotated[list[BaseUrl], NoDecode, COMMA_SEPARATED] = []

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_timeout_seconds: PositiveFloat = 20
    email_from: Annotated[str, AfterValidator(check_sender)]
    email_retry_delays_seconds: Annotated[list[NonNegativeFloat], NoDecode, COMMA_SEPARATED] = [
        60,
        300,
        900,
    ]

    bcrypt_cost: int = Field(default=12, ge=4, le=31)
    sign_in_failure_limit: PositiveInt = 5
    code_request_limit: PositiveInt = 3
    sign_up_limit: PositiveInt = 30
    daily_email_limit: PositiveInt = 200
    unverified_daily_email_limit: PositiveInt = 50
    link_submission_limit: PositiveInt = 600


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
