import subprocess
import sys
from pathlib import Path

import pytest

from sheaf_server.api import serialize_openapi
from tests.support.device import build_version
from tests.support.server import PROJECT_DIRECTORY, launch_server
from tests.support.smtp import Mailbox

OPENAPI_PATH = PROJECT_DIRECTORY / "openapi.json"
CHECKS = (
    "not_a_server_error,status_code_conformance,content_type_conformance,"
    "response_schema_conformance"
)
# These revoke the token, after which every other operation would only answer 401.
REVOKING_OPERATIONS = "^(signOut|deleteAccount)$"


def test_committed_document_is_current() -> None:
    assert OPENAPI_PATH.read_text() == serialize_openapi(), "Run `npm run api:generate`."


@pytest.mark.usefixtures("environment")
def test_schemathesis_finds_no_server_error_or_undocumented_response(
    mailbox: Mailbox, tmp_path: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    for name in ("CODES_PER_EMAIL", "CODES_PER_CLIENT", "SIGN_INS_PER_CLIENT"):
        monkeypatch.setenv(f"SHEAF_HOURLY_{name}", "1000000")
    monkeypatch.setenv("SCHEMATHESIS_HOOKS", "tests.support.schemathesis_hooks")
    monkeypatch.setenv("PYTHONPATH", str(PROJECT_DIRECTORY))
    with launch_server(mailbox) as server:
        device = server.sign_in()
        device.store_record(build_version(parts=[device.store_part()]))
        for selection in ("exclude", "include"):
            result = subprocess.run(
                [
                    *(sys.executable, "-m", "schemathesis.cli", "run", OPENAPI_PATH),
                    f"--url={server.client.base_url}",
                    f"--{selection}-operation-id-regex={REVOKING_OPERATIONS}",
                    *(f"--header={name}: {value}" for name, value in device.headers.items()),
                    f"--checks={CHECKS}",
                    "--phases=coverage,fuzzing",
                    "--max-examples=50",
                    "--seed=1",
                    "--suppress-health-check=all",
                ],
                cwd=tmp_path,
                capture_output=True,
                text=True,
            )
            assert result.returncode == 0, result.stdout + result.stderr
