import pytest

from sheaf_server.auth.delivery import deliver_pending_codes
from tests.conftest import StartServer
from tests.support.database import Database
from tests.support.polling import wait_until
from tests.support.server import EMAIL, InProcessServer, find_free_port, map_concurrently

TEMPORARY_REFUSAL = "451 Try again later"


def advance_past_retry_delay(database: Database) -> None:
    database.execute(
        "UPDATE sign_in_codes SET next_delivery_at = next_delivery_at - '1 minute'::interval"
    )


def request_refused_code(server: InProcessServer, refusal: str, email: str = EMAIL) -> None:
    server.mailbox.refusal = refusal
    assert server.request_code(email).status_code == 204
    server.mailbox.refusal = None


def test_scheduler_retries_a_failed_mail(server: InProcessServer, database: Database) -> None:
    request_refused_code(server, TEMPORARY_REFUSAL)
    advance_past_retry_delay(database)
    assert server.submit_code(server.mailbox.read_code(EMAIL)).status_code == 200


def test_mail_is_retried_after_an_smtp_outage(
    start_server: StartServer, server: InProcessServer, database: Database
) -> None:
    with_outage = start_server(smtp_port=find_free_port())
    assert with_outage.request_code().status_code == 204
    advance_past_retry_delay(database)
    server.run_job(deliver_pending_codes)
    assert server.submit_code(server.mailbox.read_code(EMAIL)).status_code == 200


def test_workers_retry_each_mail_once(start_server: StartServer, database: Database) -> None:
    workers = [start_server() for _ in range(4)]
    emails = [f"owner{index}@example.com" for index in range(20)]
    for email in emails:
        request_refused_code(workers[0], TEMPORARY_REFUSAL, email)
    advance_past_retry_delay(database)

    map_concurrently(lambda worker: worker.run_job(deliver_pending_codes), workers)

    wait_until(lambda: not any(database.execute("SELECT next_delivery_at FROM sign_in_codes")))
    assert [len(workers[0].mailbox.unread_codes[email]) for email in emails] == [1] * 20


@pytest.mark.parametrize(
    ("refusal", "lifetime"),
    [("550 No such user", "10 minutes"), (TEMPORARY_REFUSAL, "0 minutes")],
    ids=["permanent refusal", "expired code"],
)
def test_futile_mail_is_not_retried(
    server: InProcessServer, database: Database, refusal: str, lifetime: str
) -> None:
    request_refused_code(server, refusal)
    database.execute("UPDATE sign_in_codes SET expires_at = now() + %s::interval", lifetime)
    advance_past_retry_delay(database)
    server.run_job(deliver_pending_codes)
    assert server.mailbox.unread_codes == {}


def test_code_is_not_sent_in_plaintext_by_default(start_server: StartServer) -> None:
    server = start_server(smtp_security="")
    server.request_code()
    assert server.mailbox.unread_codes == {}
