"""Tracebacks without exception messages.

A message can quote user text or a token: PostgreSQL's include the failing row, and Pydantic's
include the input. Uvicorn and APScheduler log exceptions through loggers of their own, so the
message is removed where every record is created.
"""

import logging
import traceback
from collections.abc import Callable
from typing import ParamSpec

import psycopg

P = ParamSpec("P")


def describe_error(error: BaseException) -> str:
    class_name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error):
        return f"{class_name}: sqlstate={error.sqlstate} constraint={error.diag.constraint_name}"
    return class_name


def format_redacted_traceback(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    text = f"Traceback (most recent call last):\n{frames}{describe_error(error)}"
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    cause_texts = [format_redacted_traceback(cause) for cause in causes if cause is not None]
    return "\nCaused by: ".join([text, *cause_texts])


def redact_exceptions(
    record_factory: Callable[P, logging.LogRecord],
) -> Callable[P, logging.LogRecord]:
    def create_record(*args: P.args, **kwargs: P.kwargs) -> logging.LogRecord:
        record = record_factory(*args, **kwargs)
        if record.exc_info and record.exc_info[1] is not None:
            record.exc_text = format_redacted_traceback(record.exc_info[1])
            record.exc_info = None
        return record

    return create_record


def install_exception_redaction() -> None:
    logging.setLogRecordFactory(redact_exceptions(logging.LogRecord))
