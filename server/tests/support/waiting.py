import asyncio
import inspect

TIMEOUT_SECONDS = 30
POLL_SECONDS = 0.02


async def wait_until(get_result):
    """Return the first truthy result of a plain or async function."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = get_result()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_SECONDS)
