from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sheaf_server.auth.repository import Principal
from sheaf_server.auth.service import authenticate_token
from sheaf_server.context import ContextDependency
from sheaf_server.errors import ApiError, ErrorCode


async def get_principal(
    context: ContextDependency,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Principal:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token.")
    return await authenticate_token(context, credentials.credentials)


async def get_client_host(request: Request) -> str:
    """Return the peer's address, which uvicorn takes from X-Forwarded-For of a trusted proxy."""
    return request.client.host if request.client else "unknown"


PrincipalDependency = Annotated[Principal, Depends(get_principal)]
ClientHost = Annotated[str, Depends(get_client_host)]
