"""Periodic jobs. Every worker schedules all of them; row locks divide the work."""

from datetime import timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from sheaf_server.accounts.service import finish_account_deletions
from sheaf_server.auth.delivery import deliver_pending_codes
from sheaf_server.auth.service import purge_expired_rows
from sheaf_server.context import Context
from sheaf_server.sync.cleanup import remove_abandoned_uploads

INTERVAL_BY_JOB = {
    deliver_pending_codes: timedelta(seconds=10),
    purge_expired_rows: timedelta(minutes=5),
    finish_account_deletions: timedelta(minutes=5),
    remove_abandoned_uploads: timedelta(minutes=10),
}


def create_scheduler(context: Context) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(
        timezone="UTC", job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for job, interval in INTERVAL_BY_JOB.items():
        scheduler.add_job(job, "interval", seconds=interval.total_seconds(), args=[context])
    return scheduler
