from fastapi import APIRouter, BackgroundTasks

from sheaf_server.auth import service
from sheaf_server.auth.delivery import deliver_next_code
from sheaf_server.auth.dependencies import ClientHost, PrincipalDependency
from sheaf_server.auth.schemas import CodeRequest, SignInRequest, SignInResult
from sheaf_server.context import ContextDependency
from sheaf_server.errors import ErrorCode, describe_errors
from sheaf_server.request_body import BODY_ERRORS, SmallBodyRoute

SIGN_IN_ERRORS = (*BODY_ERRORS, ErrorCode.INVALID_REQUEST, ErrorCode.RATE_LIMITED)

router = APIRouter(prefix="/auth", tags=["auth"], route_class=SmallBodyRoute)


@router.post("/codes", status_code=204, responses=describe_errors(*SIGN_IN_ERRORS))
async def request_code(
    body: CodeRequest,
    context: ContextDependency,
    client_host: ClientHost,
    background_tasks: BackgroundTasks,
) -> None:
    """Mails a 6-digit code, which replaces the address's previous one."""
    await service.queue_code(context, body.email, client_host)
    background_tasks.add_task(deliver_next_code, context, body.email)


@router.post(
    "/session",
    responses=describe_errors(*SIGN_IN_ERRORS, ErrorCode.INVALID_CODE, ErrorCode.EXPIRED_CODE),
)
async def sign_in(
    body: SignInRequest, context: ContextDependency, client_host: ClientHost
) -> SignInResult:
    """Exchanges a mailed code for a token. The first sign-in creates the account."""
    return await service.redeem_code(context, body.email, body.code, client_host)


@router.delete("/session", status_code=204, responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def sign_out(context: ContextDependency, principal: PrincipalDependency) -> None:
    """Revokes this device's token."""
    await service.revoke_session(context, principal)
