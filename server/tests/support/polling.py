import time
from collections.abc import Callable

TIMEOUT_SECONDS = 60


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {TIMEOUT_SECONDS} s.")
        time.sleep(0.02)
