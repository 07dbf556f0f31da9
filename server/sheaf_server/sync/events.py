"""The WebSocket that tells a device when to pull."""

import asyncio

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from sheaf_server.auth.service import authenticate_token
from sheaf_server.context import Context, ContextDependency
from sheaf_server.errors import ApiError
from sheaf_server.sync.schemas import ChangeEvent, EventsAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHORIZED = 4401

router = APIRouter()


@router.websocket("/sync/events")
async def stream_events(websocket: WebSocket, context: ContextDependency) -> None:
    await websocket.accept()
    try:
        await websocket.close(await serve_connection(websocket, context))
    except WebSocketDisconnect:
        return


async def serve_connection(websocket: WebSocket, context: Context) -> int:
    """Serve `websocket` until the server has to close it, and return the close code."""
    try:
        # The token is in a message rather than the URL, which access logs record.
        message = await asyncio.wait_for(receive_text(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
        token = EventsAuthentication.model_validate_json(message).token
        await send_events(websocket, context, token)
    except ApiError:
        return CLOSE_CODE_UNAUTHORIZED
    except (OperationalError, PoolTimeoutError):
        return status.WS_1013_TRY_AGAIN_LATER
    except (TimeoutError, ValidationError):
        return status.WS_1008_POLICY_VIOLATION
    return status.WS_1008_POLICY_VIOLATION


async def send_events(websocket: WebSocket, context: Context, token: str) -> None:
    """Send events until the client disconnects or sends a second message."""
    principal = await authenticate_token(context, token)
    previous_event = None
    with context.listener.subscribe(principal.account.id) as signal:
        receive_task = asyncio.create_task(receive_text(websocket))
        receive_task.add_done_callback(lambda _: signal.set())
        try:
            while not receive_task.done():
                signal.clear()
                # Authenticating again reads the current counter and detects a revoked token.
                account = (await authenticate_token(context, token)).account
                event = ChangeEvent.model_validate(account, from_attributes=True)
                if event != previous_event:
                    await websocket.send_text(event.model_dump_json())
                    previous_event = event
                await signal.wait()
        finally:
            if not receive_task.cancel():
                receive_task.result()  # Raises WebSocketDisconnect if the client has left.


async def receive_text(websocket: WebSocket) -> str:
    """Unlike WebSocket.receive_text, return an empty string for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
