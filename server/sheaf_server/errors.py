"""Typed errors and their translation to HTTP responses."""

import logging
from collections.abc import Mapping
from enum import StrEnum
from typing import Any
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from sheaf_server.schemas import Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5


class ErrorCode(StrEnum):
    MALFORMED_BODY = "malformed_body"
    INVALID_CODE = "invalid_code"
    EXPIRED_CODE = "expired_code"
    HASH_MISMATCH = "hash_mismatch"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    REQUEST_TIMEOUT = "request_timeout"
    SYNC_EPOCH_MISMATCH = "sync_epoch_mismatch"
    PART_MISMATCH = "part_mismatch"
    TOO_LARGE = "too_large"
    QUOTA_EXCEEDED = "quota_exceeded"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    UNAVAILABLE = "unavailable"


STATUS_BY_CODE = {
    ErrorCode.MALFORMED_BODY: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.EXPIRED_CODE: 400,
    ErrorCode.HASH_MISMATCH: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.REQUEST_TIMEOUT: 408,
    ErrorCode.SYNC_EPOCH_MISMATCH: 409,
    ErrorCode.PART_MISMATCH: 409,
    ErrorCode.TOO_LARGE: 413,
    ErrorCode.QUOTA_EXCEEDED: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.UNAVAILABLE: 503,
}

FRAMEWORK_CODE_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
}


class ErrorBody(Schema):
    code: ErrorCode
    detail: str
    """An explanation for developers. Clients branch on `code`."""
    sync_epoch: UUID | None = None
    """The account's current epoch. Present with `sync_epoch_mismatch`."""
    retry_after_seconds: int | None = None
    """Present with `rate_limited`."""


class ApiError(Exception):
    """An expected failure, reported to the client as an ErrorBody."""

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        *,
        sync_epoch: UUID | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(detail)
        self.body = ErrorBody(
            code=code, detail=detail, sync_epoch=sync_epoch, retry_after_seconds=retry_after_seconds
        )


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from the error codes that it can return."""
    return {
        status: {
            "model": ErrorBody,
            "description": ", ".join(code for code in codes if STATUS_BY_CODE[code] == status),
        }
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }


def build_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> JSONResponse:
    body = error.body
    response = JSONResponse(
        body.model_dump(mode="json", exclude_none=True), STATUS_BY_CODE[body.code], headers
    )
    if body.code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.retry_after_seconds)
    return response


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_CODE_BY_STATUS.get(error.status_code, ErrorCode.MALFORMED_BODY)
        return build_error_response(ApiError(code, error.detail), error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The rejected input is omitted: it is document content, and may not be encodable.
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        encodable_detail = detail.encode(errors="replace").decode()
        return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, encodable_detail))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return build_error_response(ApiError(ErrorCode.UNAVAILABLE, "The database is unavailable."))

    @app.exception_handler(OSError)
    async def handle_storage_error(_: Request, error: OSError) -> JSONResponse:
        logger.error("File storage unavailable", exc_info=error)
        return build_error_response(ApiError(ErrorCode.UNAVAILABLE, "File storage is unavailable."))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the exception after this response, and uvicorn logs it.
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected server error."))
