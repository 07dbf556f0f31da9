from dataclasses import replace

import jwt
import pytest

from sheaf_server.auth.service import purge_expired_rows
from tests.conftest import SECRET_KEY
from tests.support.database import Database
from tests.support.device import Device, get_error
from tests.support.server import InProcessServer, Server


def age_sessions(database: Database, day_count: int) -> None:
    database.execute(
        "UPDATE device_sessions SET last_used_at = last_used_at - make_interval(days => %s)",
        day_count,
    )


def test_sign_out_revokes_only_that_token(server: Server, device: Device) -> None:
    other_device = server.sign_in()
    assert server.client.delete("/auth/session", headers=device.headers).status_code == 204
    assert get_error(device.request_changes()) == (401, "unauthorized")
    assert other_device.request_changes().status_code == 200


def test_device_in_use_stays_signed_in(device: Device, database: Database) -> None:
    for _ in range(3):
        age_sessions(database, 179)
        assert device.request_changes().status_code == 200


def test_idle_device_is_signed_out(device: Device, database: Database) -> None:
    age_sessions(database, 181)
    assert get_error(device.request_changes()) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("claims", "key", "algorithm"),
    [
        ({"exp": 2**32}, "another-key-of-at-least-32-characters", "HS256"),
        ({"exp": 2**32}, "", "none"),
        ({"exp": 1}, SECRET_KEY, "HS256"),
        ({}, SECRET_KEY, "HS256"),
    ],
    ids=["wrong key", "unsigned", "expired", "no expiry"],
)
def test_invalid_token_of_a_live_session_is_refused(
    device: Device, claims: dict[str, int], key: str, algorithm: str
) -> None:
    session_id = jwt.decode(device.token, options={"verify_signature": False})["sub"]
    signing_key = jwt.Key.load(key, algorithm) if key else ""
    token = jwt.encode({"sub": session_id, **claims}, signing_key, algorithm)
    assert get_error(replace(device, token=token).request_changes()) == (401, "unauthorized")


def test_purge_removes_expired_rows(server: InProcessServer, database: Database) -> None:
    server.sign_in()
    server.request_code()
    age_sessions(database, 181)
    database.execute("UPDATE sign_in_codes SET expires_at = now()")
    database.execute("UPDATE rate_limit_counters SET expires_at = now()")
    server.run_job(purge_expired_rows)
    assert list(database.dump_rows()) == ["accounts"]


def test_purge_keeps_live_rows(server: InProcessServer, database: Database) -> None:
    server.sign_in()
    server.request_code()
    expected_rows = database.dump_rows()
    server.run_job(purge_expired_rows)
    assert database.dump_rows() == expected_rows
