from http import HTTPStatus

import bcrypt

from teian.auth.common_passwords import is_common_password
from teian.errors import ApiError, ErrorCode

MIN_PASSWORD_LENGTH = 8
# bcrypt's input limit. A longer password is refused, never truncated.
MAX_PASSWORD_BYTES = 72


def hash_password(password: str, cost: int) -> str:
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt(cost)).decode()


def verify_password(password: str, password_hash: str) -> bool:
    return bcrypt.checkpw(password.encode(), password_hash.encode())


def check_password_is_uncommon(password: str) -> None:
    if is_common_password(password):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.PASSWORD_TOO_COMMON,
            "password matches a common password or pattern",
        )


def hash_new_password(password: str, cost: int) -> str:
    check_password_is_uncommon(password)
    return hash_password(password, cost)
