"""The HTTP interface, which needs no settings, and its OpenAPI document."""

import json

from fastapi import Depends, FastAPI, Response
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from sheaf_server import health
from sheaf_server.accounts import endpoints as account_endpoints
from sheaf_server.auth import endpoints as auth_endpoints
from sheaf_server.errors import ErrorCode, describe_errors, register_error_handlers
from sheaf_server.sync import endpoints as sync_endpoints
from sheaf_server.sync import events
from sheaf_server.sync.schemas import ChangeEvent, EventsAuthentication


async def forbid_caching(response: Response) -> None:
    """Keep tokens and documents out of the HTTP caches of phones and proxies."""
    response.headers["Cache-Control"] = "no-store"


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Sheaf sync server",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        dependencies=[Depends(forbid_caching)],
        responses=describe_errors(ErrorCode.INTERNAL_ERROR, ErrorCode.UNAVAILABLE),
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    register_error_handlers(app)
    for module in (health, auth_endpoints, account_endpoints, sync_endpoints, events):
        app.include_router(module.router)
    return app


def serialize_openapi() -> str:
    """Return the contents of openapi.json, with the WebSocket messages that FastAPI omits."""
    document = create_api().openapi()
    for message in (EventsAuthentication, ChangeEvent):
        document["components"]["schemas"][message.__name__] = message.model_json_schema()
    return json.dumps(document, indent=2) + "\n"
