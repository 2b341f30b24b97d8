from collections.abc import Mapping
from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    DATABASE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    INVALID_TOKEN = auto()
    INVALID_CREDENTIALS = auto()
    WRONG_PASSWORD = auto()
    EMAIL_TAKEN = auto()
    INVALID_CODE = auto()
    PASSWORD_TOO_COMMON = auto()
    EMAIL_NOT_VERIFIED = auto()

    STALE_WRITE = auto()
    DUPLICATE_ID = auto()
    CURSOR_EXPIRED = auto()

    REPORT_NEEDS_IDEA = auto()
    PARTICIPANT_LIMIT_REACHED = auto()
    PARTICIPANT_HAS_IDEAS = auto()
    COLOR_TAKEN = auto()
    IDEA_LIMIT_REACHED = auto()
    REPORT_COMPLETE = auto()

    INVALID_TRANSITION = auto()
    NOT_ACKNOWLEDGED = auto()
    COMMENT_REQUIRED = auto()
    REMINDER_ALREADY_SENT = auto()
    NOTHING_TO_REMIND = auto()


class ApiError(Exception):
    """An error that is answered as `{code, detail}`. `detail` never contains user text."""

    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        detail: str,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.code = code
        self.detail = detail
        self.headers = headers


class NotFoundError(ApiError):
    def __init__(self, entity_name: str, entity_id: object) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, f"{entity_name} id={entity_id} was not found"
        )


class ConflictError(ApiError):
    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, detail)
