from fastapi import APIRouter

from sheaf_server.accounts import service
from sheaf_server.auth.dependencies import PrincipalDependency
from sheaf_server.context import ContextDependency
from sheaf_server.errors import ErrorCode, describe_errors

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204, responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def delete_account(context: ContextDependency, principal: PrincipalDependency) -> None:
    """Removes the account with all its records and files, and signs out all its devices."""
    await service.delete_account(context, principal.account)
