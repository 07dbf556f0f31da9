"""The resources of one worker, passed to services as an argument."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from sheaf_server.database import Database
from sheaf_server.mail.mailer import Mailer
from sheaf_server.settings import Settings
from sheaf_server.sync.listener import AccountListener
from sheaf_server.sync.storage import PartStorage


@dataclass(frozen=True)
class Context:
    """Services open short transactions on `database`, so none spans a transfer or an SMTP call."""

    settings: Settings
    database: Database
    storage: PartStorage
    mailer: Mailer
    listener: AccountListener


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.state.context
    return context


ContextDependency = Annotated[Context, Depends(get_context)]
