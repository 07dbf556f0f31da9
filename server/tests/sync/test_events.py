"""The WebSocket, on a real worker process. Writes go to another worker."""

import json
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from tests.support.database import Database
from tests.support.device import Device, Json, build_version
from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tests.support.server import Server, launch_server, map_concurrently
from tests.support.smtp import Mailbox


@pytest.fixture
def events_url(environment: None, mailbox: Mailbox) -> Iterator[str]:
    with launch_server(mailbox) as worker:
        yield str(worker.client.base_url.copy_with(scheme="ws", path="/sync/events"))


def receive_event(socket: ClientConnection) -> Json:
    event: Json = json.loads(socket.recv(TIMEOUT_SECONDS))
    return event


def receive_close_code(socket: ClientConnection) -> int | None:
    with pytest.raises(ConnectionClosed):
        receive_event(socket)
    return socket.close_code


@contextmanager
def subscribe(events_url: str, device: Device) -> Iterator[ClientConnection]:
    """Connect for an account without changes, and consume the initial event."""
    with connect(events_url, proxy=None) as socket:
        socket.send(json.dumps({"token": device.token}))
        assert receive_event(socket) == {"changeSequence": 0, "syncEpoch": device.sync_epoch}
        yield socket


def test_only_changes_of_the_own_account_are_announced(
    events_url: str, server: Server, device: Device
) -> None:
    other_device = server.sign_in("other@example.com")
    with subscribe(events_url, device) as socket:
        for _ in range(2):
            other_device.store_record(build_version())
        device.store_record(build_version())
        assert receive_event(socket) == {"changeSequence": 1, "syncEpoch": device.sync_epoch}


def test_change_during_a_lost_listen_connection_is_announced(
    events_url: str, device: Device, database: Database
) -> None:
    with subscribe(events_url, device) as socket:
        database.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
        device.store_record(build_version())
        assert receive_event(socket)["changeSequence"] == 1


def test_sign_out_and_account_deletion_close_the_socket(events_url: str, server: Server) -> None:
    for path in ("/auth/session", "/account"):
        device = server.sign_in()
        with subscribe(events_url, device) as socket:
            device.client.delete(path, headers=device.headers)
            assert receive_close_code(socket) == 4401


def test_invalid_first_message_closes_the_socket(events_url: str) -> None:
    messages: list[str | bytes] = ['{"token": "é"}', "{}", "text", b"binary", "x" * 5000]
    close_codes = []
    for message in messages:
        with connect(events_url, proxy=None) as socket:
            socket.send(message)
            close_codes.append(receive_close_code(socket))
    assert close_codes == [4401, 1008, 1008, 1008, 1009]


def test_four_workers_announce_every_push_and_stop_on_sigterm(
    environment: None, mailbox: Mailbox, database: Database
) -> None:
    push_count = 40
    listener_count_query = (
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
    )
    with launch_server(mailbox, worker_count=4) as server, ExitStack() as stack:
        wait_until(lambda: database.execute(listener_count_query) == [4])
        device = server.sign_in()
        events_url = str(server.client.base_url.copy_with(scheme="ws", path="/sync/events"))
        sockets = [stack.enter_context(subscribe(events_url, device)) for _ in range(8)]

        map_concurrently(
            lambda _: device.store_record(build_version(parts=[device.store_part()])),
            range(push_count),
        )

        assert len(device.pull_records()) == push_count
        for socket in sockets:
            while receive_event(socket)["changeSequence"] < push_count:
                pass
        server.process.terminate()
        assert server.process.wait(TIMEOUT_SECONDS) == 0
