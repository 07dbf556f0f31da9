from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Path, Query, Request
from fastapi.responses import FileResponse

from sheaf_server.auth.dependencies import PrincipalDependency
from sheaf_server.context import ContextDependency
from sheaf_server.errors import ApiError, ErrorCode, describe_errors
from sheaf_server.request_body import BODY_ERRORS
from sheaf_server.sync import parts, records
from sheaf_server.sync.parsing import iterate_multipart_file, read_record_version
from sheaf_server.sync.schemas import MAX_SAFE_INTEGER, SHA256_PATTERN, ChangePage, PushResult

COMMON_ERRORS = (ErrorCode.UNAUTHORIZED, ErrorCode.SYNC_EPOCH_MISMATCH, ErrorCode.INVALID_REQUEST)
WRITE_ERRORS = (*COMMON_ERRORS, *BODY_ERRORS, ErrorCode.PART_MISMATCH)

BINARY_SCHEMA = {"type": "string", "format": "binary"}
RECORD_BODY = {
    "required": True,
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/RecordVersion"}}},
}
UPLOAD_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": {"file": BINARY_SCHEMA},
                "required": ["file"],
                "additionalProperties": False,
            }
        }
    },
}

router = APIRouter(prefix="/sync", tags=["sync"])


async def get_synced_account_id(
    principal: PrincipalDependency, sync_epoch: Annotated[UUID, Header(alias="X-Sync-Epoch")]
) -> UUID:
    """Return the account's id, unless the device last synced with a different server state."""
    account = principal.account
    if sync_epoch != account.sync_epoch:
        detail = "X-Sync-Epoch is not the account's current syncEpoch."
        raise ApiError(ErrorCode.SYNC_EPOCH_MISMATCH, detail, sync_epoch=account.sync_epoch)
    return account.id


AccountId = Annotated[UUID, Depends(get_synced_account_id)]
PartId = Annotated[UUID, Path(alias="id")]


@router.post(
    "/records",
    responses=describe_errors(*WRITE_ERRORS),
    openapi_extra={"requestBody": RECORD_BODY},
)
async def push_record(
    request: Request, context: ContextDependency, account_id: AccountId
) -> PushResult:
    """Stores a version whose history contains the stored history and whose parts are uploaded."""
    return await records.push_version(context, account_id, await read_record_version(request))


@router.get("/changes", responses=describe_errors(*COMMON_ERRORS))
async def list_changes(
    context: ContextDependency,
    account_id: AccountId,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)],
    limit: Annotated[int, Query(ge=1, le=500)] = 100,
) -> ChangePage:
    """Returns the records changed after `since`. Large records shorten a page below `limit`."""
    return await records.get_change_page(context, account_id, since, limit)


@router.put(
    "/parts/{id}",
    status_code=204,
    responses=describe_errors(*WRITE_ERRORS, ErrorCode.HASH_MISMATCH, ErrorCode.QUOTA_EXCEEDED),
    openapi_extra={"requestBody": UPLOAD_BODY},
)
async def upload_part(
    request: Request,
    context: ContextDependency,
    account_id: AccountId,
    part_id: PartId,
    sha256: Annotated[str, Header(alias="X-Part-Sha256", pattern=SHA256_PATTERN)],
    size_bytes: Annotated[int, Header(alias="X-Part-Size", ge=0)],
) -> None:
    """Stores a part of up to 500 MB. The reply comes after the file is flushed to disk."""
    upload = parts.PartUpload(part_id, sha256, size_bytes)
    await parts.store_part(context, account_id, upload, iterate_multipart_file(request, size_bytes))


@router.get(
    "/parts/{id}",
    response_class=FileResponse,
    responses={
        200: {"content": {"application/octet-stream": {"schema": BINARY_SCHEMA}}},
        **describe_errors(*COMMON_ERRORS, ErrorCode.NOT_FOUND),
    },
)
async def download_part(
    context: ContextDependency, account_id: AccountId, part_id: PartId
) -> FileResponse:
    """Returns a part's bytes. Supports the Range header."""
    return FileResponse(
        await parts.get_part_path(context, account_id, part_id),
        media_type="application/octet-stream",
        headers={"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"},
    )
