"""Converts every exception to the API's one error body."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from itertools import product
from typing import Any

from asyncpg import ForeignKeyViolationError, UniqueViolationError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException
from starlette.middleware.exceptions import ExceptionMiddleware

from shiftbell.core.database import is_transient_error
from shiftbell.core.errors import (
    ApiError,
    DuplicateRecordError,
    InternalError,
    InvalidInputError,
    NotFoundError,
    UnavailableError,
)
from shiftbell.core.schemas import ApiModel

logger = logging.getLogger(__name__)

MESSAGES_BY_ERROR_TYPE = {
    "missing": "This is required.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_long": "Use at most {max_length:,} entries.",
    "too_short": "Add at least {min_length:,}.",
    "greater_than": "Enter more than {gt:,}.",
    "greater_than_equal": "Enter {ge:,} or more.",
    "less_than": "Enter less than {lt:,}.",
    "less_than_equal": "Enter {le:,} or less.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "decimal_parsing": "Enter a number.",
    "finite_number": "Enter an ordinary number.",
    "json_invalid": "The request is not valid JSON.",
}


class ErrorBody(ApiModel):
    model_config = ApiModel.model_config | {"json_schema_serialization_defaults_required": False}

    code: str
    message: str
    field_errors: dict[str, str] | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "Refused"},
    "5XX": {"model": ErrorBody, "description": "Failed; retry later"},
}


class JsonErrorApi(FastAPI):
    """FastAPI documents an error under its route's media type, such as CSV. Ours are JSON."""

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        for operations in document["paths"].values():
            for operation, status in product(operations.values(), ERROR_RESPONSES):
                response = operation["responses"][status]
                [content] = response["content"].values()
                response["content"] = {JSONResponse.media_type: content}
        return document


def install_error_handlers(app: FastAPI) -> None:
    for exception_class in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(exception_class, handle_exception)
    # An app-level `Exception` handler runs outside all middleware and re-raises: its reply would
    # have no request id, and Uvicorn would log the exception's message.
    app.add_middleware(ExceptionMiddleware, handlers={Exception: handle_exception})


async def handle_exception(request: Request, exception: Exception) -> JSONResponse:
    error = convert_to_api_error(exception)
    body = ErrorBody(code=error.code, message=error.message, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def convert_to_api_error(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return convert_validation_error(exception)
    if isinstance(exception, HTTPException):
        return convert_http_exception(exception)
    if isinstance(exception, IntegrityError):
        return convert_integrity_error(exception)
    if is_transient_error(exception):
        logger.warning("Database unavailable: %s", type(exception).__name__)
        return UnavailableError()
    logger.error("Unhandled exception", exc_info=exception)
    return InternalError()


def convert_integrity_error(exception: IntegrityError) -> ApiError:
    """Services check their rules first, so this is a reused id or a concurrently deleted row."""
    sql_state = getattr(exception.orig, "sqlstate", None)
    if sql_state == UniqueViolationError.sqlstate:
        return DuplicateRecordError()
    if sql_state == ForeignKeyViolationError.sqlstate:
        return NotFoundError()
    logger.error("Unexpected constraint violation", exc_info=exception)
    return InternalError()


def convert_http_exception(exception: HTTPException) -> ApiError:
    # FastAPI wraps an exception raised while it reads the body in an HTTPException.
    if isinstance(exception.__cause__, ApiError):
        return exception.__cause__
    if exception.status_code == HTTPStatus.BAD_REQUEST:
        return InvalidInputError("The request could not be read.")
    error = ApiError(exception.detail)
    error.status_code = exception.status_code
    error.code = HTTPStatus(exception.status_code).name
    error.headers = dict(exception.headers or {})
    return error


def convert_validation_error(exception: RequestValidationError) -> InvalidInputError:
    field_errors: dict[str, str] = {}
    for detail in exception.errors():
        source, *path = detail["loc"]
        field_name = ".".join(map(str, path)) or source
        field_errors.setdefault(field_name, describe_validation_detail(detail))
    message, *other_messages = set(field_errors.values())
    is_generic = bool(other_messages) or message == MESSAGES_BY_ERROR_TYPE["missing"]
    return InvalidInputError(None if is_generic else message, field_errors=field_errors)


def describe_validation_detail(detail: Mapping[str, Any]) -> str:
    parameters = detail.get("ctx", {})
    if detail["type"] == "string_too_short":
        if parameters["min_length"] == 1:
            return MESSAGES_BY_ERROR_TYPE["missing"]
        return f"Use at least {parameters['min_length']} characters."
    if detail["type"] in MESSAGES_BY_ERROR_TYPE:
        return MESSAGES_BY_ERROR_TYPE[detail["type"]].format(**parameters)
    return str(detail["msg"]).removeprefix("Value error, ")
