"""Reading of request bodies, bounded in size and in idle time."""

import asyncio
from collections.abc import AsyncIterator, Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.requests import ClientDisconnect
from starlette.types import Message

from sheaf_server.errors import ApiError, ErrorCode

INACTIVITY_TIMEOUT_SECONDS = 60
MAX_SMALL_BODY_BYTES = 4096
BODY_ERRORS = (ErrorCode.MALFORMED_BODY, ErrorCode.REQUEST_TIMEOUT, ErrorCode.TOO_LARGE)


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


async def read_body(request: Request, max_bytes: int) -> bytes:
    return b"".join([chunk async for chunk in iterate_body(request, max_bytes)])


class SmallBodyRoute(APIRoute):
    """Limits a declared body. FastAPI's `max_body_size` would answer without an error code."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_limited_request(request: Request) -> Response:
            body = await read_body(request, MAX_SMALL_BODY_BYTES)

            async def replay_body() -> Message:
                return {"type": "http.request", "body": body}

            return await handle_request(Request(request.scope, replay_body))

        return handle_limited_request
