"""Bounded reading of request bodies.

FastAPI reads a declared body before it runs dependencies. Sync endpoints read theirs through this
module instead, so that authentication comes first.
"""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header
from starlette.requests import ClientDisconnect

from sheaf_server.errors import ApiError, ErrorCode
from sheaf_server.sync.schemas import RecordVersion

INACTIVITY_TIMEOUT_SECONDS = 60
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
# The largest content plus an edit history of 400,000 entries: ten edits a day for a century.
MAX_RECORD_BYTES = 16 * 1024 * 1024


async def iterate_body(request: Request, max_bytes: int) -> AsyncIterator[bytes]:
    too_large_error = ApiError(ErrorCode.TOO_LARGE, f"The body exceeds {max_bytes} bytes.")
    if int(request.headers.get("Content-Length", 0)) > max_bytes:
        raise too_large_error
    stream = request.stream()
    received_bytes = 0
    try:
        while chunk := await asyncio.wait_for(anext(stream), INACTIVITY_TIMEOUT_SECONDS):
            received_bytes += len(chunk)
            if received_bytes > max_bytes:
                raise too_large_error
            yield chunk
    except TimeoutError as error:
        detail = f"No data arrived for {INACTIVITY_TIMEOUT_SECONDS} s."
        raise ApiError(ErrorCode.REQUEST_TIMEOUT, detail) from error
    except ClientDisconnect as error:
        raise ApiError(ErrorCode.MALFORMED_BODY, "The client disconnected.") from error


async def read_record_version(request: Request) -> RecordVersion:
    body = b"".join([chunk async for chunk in iterate_body(request, MAX_RECORD_BYTES)])
    try:
        return RecordVersion.model_validate_json(body, strict=True)
    except ValidationError as error:
        raise RequestValidationError(error.errors(include_input=False)) from error


async def iterate_multipart_file(request: Request, size_bytes: int) -> AsyncIterator[bytes]:
    """Stream the data of a multipart body. The caller's hash check detects any extra field."""
    content_type, options = parse_options_header(request.headers.get("Content-Type"))
    if content_type.lower() != b"multipart/form-data" or not options.get(b"boundary"):
        detail = "Content-Type must be multipart/form-data with a boundary."
        raise ApiError(ErrorCode.MALFORMED_BODY, detail)

    file_chunks: list[bytes] = []
    try:
        parser = MultipartParser(
            options[b"boundary"],
            {"on_part_data": lambda data, start, end: file_chunks.append(data[start:end])},
        )
        async for chunk in iterate_body(request, size_bytes + MAX_MULTIPART_OVERHEAD_BYTES):
            parser.write(chunk)
            yield b"".join(file_chunks)
            file_chunks.clear()
    except FormParserError as error:
        raise ApiError(ErrorCode.MALFORMED_BODY, "The multipart body is malformed.") from error
