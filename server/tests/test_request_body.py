import asyncio

import pytest
from fastapi import Request
from starlette.types import Message

from sheaf_server import request_body
from sheaf_server.errors import ApiError, ErrorCode


def test_stalled_body_times_out(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(request_body, "INACTIVITY_TIMEOUT_SECONDS", 0.01)
    messages: asyncio.Queue[Message] = asyncio.Queue()
    messages.put_nowait({"type": "http.request", "body": b"{", "more_body": True})
    request = Request({"type": "http", "headers": []}, messages.get)

    with pytest.raises(ApiError) as error:
        asyncio.run(request_body.read_body(request, max_bytes=100))

    assert error.value.body.code is ErrorCode.REQUEST_TIMEOUT
