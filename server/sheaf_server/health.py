"""The endpoint for load balancers and uptime monitors."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sheaf_server.context import ContextDependency
from sheaf_server.models import Account
from sheaf_server.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: ContextDependency) -> Health:
    """Succeeds when the database answers a query on a migrated table."""
    async with context.database.begin() as session:
        await session.execute(select(Account.id).limit(1))
    return Health(status="ok")
