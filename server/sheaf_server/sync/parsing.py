"""Parsing of pushed records and uploaded files.

FastAPI reads a declared body before it runs dependencies. Sync endpoints read theirs through this
module instead, so that authentication comes first.
"""

from collections.abc import AsyncIterator

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header

from sheaf_server.errors import ApiError, ErrorCode
from sheaf_server.request_body import iterate_body, read_body
from sheaf_server.sync.schemas import RecordVersion

# Each write is handed to a thread, which costs more than a small write itself.
WRITE_BUFFER_BYTES = 512 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
# The largest content plus an edit history of 400,000 entries: ten edits a day for a century.
MAX_RECORD_BYTES = 16 * 1024 * 1024


async def read_record_version(request: Request) -> RecordVersion:
    body = await read_body(request, MAX_RECORD_BYTES)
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

    buffer = bytearray()
    try:
        parser = MultipartParser(
            options[b"boundary"],
            {"on_part_data": lambda data, start, end: buffer.extend(data[start:end])},
        )
        async for chunk in iterate_body(request, size_bytes + MAX_MULTIPART_OVERHEAD_BYTES):
            parser.write(chunk)
            if len(buffer) >= WRITE_BUFFER_BYTES:
                yield bytes(buffer)
                buffer.clear()
        yield bytes(buffer)
    except FormParserError as error:
        raise ApiError(ErrorCode.MALFORMED_BODY, "The multipart body is malformed.") from error
