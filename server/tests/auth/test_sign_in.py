import json
from collections import Counter

import pytest

from tests.conftest import StartServer
from tests.support.database import Database
from tests.support.device import get_error
from tests.support.server import EMAIL, Server, map_concurrently


def alter_code(code: str) -> str:
    return f"{(int(code) + 1) % 1_000_000:06d}"


class TestCodes:
    def test_second_sign_in_reaches_the_same_account(self, server: Server) -> None:
        first, second = server.sign_in(), server.sign_in()
        assert (second.account_id, second.sync_epoch) == (first.account_id, first.sync_epoch)
        assert second.token != first.token

    def test_address_ignores_case_and_surrounding_spaces(self, server: Server) -> None:
        server.request_code("  Owner@EXAMPLE.com ")
        response = server.submit_code(server.mailbox.read_code(EMAIL), "OWNER@example.com\n")
        assert response.json()["email"] == EMAIL

    def test_reply_is_the_same_for_known_and_unknown_addresses(self, server: Server) -> None:
        server.sign_in()
        known, unknown = server.request_code(), server.request_code("new@example.com")
        assert known.status_code == unknown.status_code == 204
        assert (known.headers, known.content) == (unknown.headers, unknown.content)

    def test_code_is_not_stored_in_plaintext(self, server: Server, database: Database) -> None:
        code = server.obtain_code()
        [row] = database.execute("SELECT to_jsonb(sign_in_codes) FROM sign_in_codes")
        assert len(row["code_hash"]) == 64
        assert code not in map(str, row.values())

    def test_code_works_once_when_sent_concurrently(self, server: Server) -> None:
        responses = map_concurrently(server.submit_code, [server.obtain_code()] * 10)
        assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}

    @pytest.mark.parametrize(("age", "expected_status"), [("9 minutes", 200), ("10 minutes", 400)])
    def test_code_lasts_ten_minutes(
        self, server: Server, database: Database, age: str, expected_status: int
    ) -> None:
        code = server.obtain_code()
        database.execute("UPDATE sign_in_codes SET expires_at = expires_at - %s::interval", age)
        assert server.submit_code(code).status_code == expected_status

    def test_new_code_replaces_the_previous_one(self, server: Server) -> None:
        previous_code, code = server.obtain_code(), server.obtain_code()
        assert get_error(server.submit_code(previous_code)) == (400, "invalid_code")
        assert server.submit_code(code).status_code == 200

    def test_code_of_another_address_is_refused(self, server: Server) -> None:
        server.obtain_code()
        response = server.submit_code(server.obtain_code("other@example.com"))
        assert get_error(response) == (400, "invalid_code")

    def test_fifth_attempt_may_succeed(self, server: Server) -> None:
        code = server.obtain_code()
        map_concurrently(server.submit_code, [alter_code(code)] * 4)
        assert server.submit_code(code).status_code == 200

    def test_only_five_concurrent_attempts_are_evaluated(self, server: Server) -> None:
        code = server.obtain_code()
        responses = map_concurrently(server.submit_code, [alter_code(code)] * 20)
        error_counts = Counter(response.json()["code"] for response in responses)
        assert error_counts == {"invalid_code": 5, "expired_code": 15}
        assert get_error(server.submit_code(code)) == (400, "expired_code")

    @pytest.mark.parametrize(
        "email",
        [
            "",
            "owner",
            "a@example.com\r\nBcc: b@example.com",
            "a@example.com, b@example.com",
            "=?utf-8?q?b?=@example.com",
            "a\x00@example.com",
            "\ud800@example.com",
            float("nan"),
        ],
    )
    def test_malformed_address_is_refused(self, server: Server, email: object) -> None:
        response = server.client.post(
            "/auth/codes",
            content=json.dumps({"email": email}),
            headers={"Content-Type": "application/json"},
        )
        assert get_error(response) == (422, "invalid_request")

    def test_oversized_body_is_refused(self, server: Server) -> None:
        assert get_error(server.request_code("a" * 5000 + "@example.com")) == (413, "too_large")


class TestRateLimits:
    def test_codes_are_limited_per_address_across_clients(self, start_server: StartServer) -> None:
        workers = [start_server("192.0.2.1"), start_server("192.0.2.2")]
        responses = map_concurrently(Server.request_code, workers * 5)
        assert Counter(response.status_code for response in responses) == {204: 5, 429: 5}

    def test_codes_are_limited_per_client(self, start_server: StartServer) -> None:
        server = start_server(hourly_codes_per_client=1)
        server.request_code()
        assert get_error(server.request_code("other@example.com")) == (429, "rate_limited")
        assert start_server("192.0.2.2").request_code("other@example.com").status_code == 204

    def test_ipv6_network_is_one_client(self, start_server: StartServer) -> None:
        start_server("2001:db8::1", hourly_codes_per_client=1).request_code()
        assert start_server("2001:db8::2").request_code().status_code == 429

    def test_sign_ins_are_limited_per_client(self, start_server: StartServer) -> None:
        server = start_server(hourly_sign_ins_per_client=1)
        server.submit_code("000000", "other@example.com")
        assert get_error(server.submit_code(server.obtain_code())) == (429, "rate_limited")

    def test_daily_cap_counts_failures_across_codes(self, start_server: StartServer) -> None:
        server = start_server(daily_failures_per_email=2)
        for _ in range(2):
            code = server.obtain_code()
            server.submit_code(alter_code(code))
        assert get_error(server.submit_code(code)) == (429, "rate_limited")
        assert server.request_code().json()["retryAfterSeconds"] > 23 * 3600

    def test_limit_resets_after_its_window(
        self, start_server: StartServer, database: Database
    ) -> None:
        server = start_server(hourly_codes_per_email=1)
        server.request_code()
        retry_after = server.request_code().headers["Retry-After"]
        database.execute(
            "UPDATE rate_limit_counters SET expires_at = expires_at - %s::interval", retry_after
        )
        assert server.request_code().status_code == 204
