"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from sheaf_server.api import create_api
from sheaf_server.context import Context
from sheaf_server.database import Database
from sheaf_server.jobs import create_scheduler
from sheaf_server.mail.mailer import Mailer, SmtpMailer
from sheaf_server.settings import Settings
from sheaf_server.sync.listener import AccountListener
from sheaf_server.sync.storage import PartStorage


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(_: FastAPI) -> AsyncIterator[dict[str, Context]]:
        context = Context(
            settings=settings,
            database=Database(settings),
            storage=PartStorage(settings.storage_directory),
            mailer=mailer,
            listener=AccountListener(settings),
        )
        await context.storage.create_directories()
        scheduler = create_scheduler(context)
        scheduler.start()
        try:
            async with context.listener.run_in_background():
                yield {"context": context}
        finally:
            scheduler.shutdown()
            await context.database.close()

    app = create_api(manage_resources)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app


def create_app_from_environment() -> FastAPI:
    """The factory that uvicorn calls in each worker."""
    settings = Settings()
    return create_app(settings, SmtpMailer(settings))
