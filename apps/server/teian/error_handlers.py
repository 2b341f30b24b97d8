import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.types import HTTPExceptionHandler

from teian.database import DATABASE_OUTAGE_ERRORS
from teian.errors import ApiError, ErrorCode
from teian.schemas import ApiSchema

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 10
ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


class ErrorResponse(ApiSchema):
    code: ErrorCode
    detail: str


def describe_validation_error(error: RequestValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
        for field_error in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    )


def convert_to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            detail = describe_validation_error(error)
            return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.VALIDATION_FAILED, detail)
        case HTTPException():
            code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
            return ApiError(error.status_code, code, error.detail, error.headers)
        case _ if isinstance(error, DATABASE_OUTAGE_ERRORS):
            logger.warning("Database unavailable: %s", error.args[0])
            return ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE,
                ErrorCode.DATABASE_UNAVAILABLE,
                "the database is unavailable",
            )
        case _:
            return ApiError(
                HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "internal server error"
            )


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    return build_error_response(convert_to_api_error(error))


def register_error_handlers(app: FastAPI, handler: HTTPExceptionHandler = handle_error) -> None:
    for error_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        *DATABASE_OUTAGE_ERRORS,
        Exception,
    ):
        app.add_exception_handler(error_class, handler)
