import asyncio

import pytest

from sheaf_server.database import Database
from sheaf_server.settings import DatabaseSettings


@pytest.mark.usefixtures("database")
def test_busy_pool_serves_callers_in_order_of_arrival() -> None:
    pool = Database(DatabaseSettings(database_pool_size=1))
    caller_indexes: list[int] = []

    async def run_transactions(caller_index: int) -> None:
        for _ in range(3):
            async with pool.begin() as session:
                await session.connection()
                caller_indexes.append(caller_index)

    async def run_callers() -> None:
        await asyncio.gather(*map(run_transactions, range(3)))
        await pool.close()

    asyncio.run(run_callers())
    assert caller_indexes == [0, 1, 2] * 3
