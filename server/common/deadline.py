from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from django.conf import settings
from django.db import connection

Result = TypeVar("Result")


def call_with_deadline(external_call: Callable[[], Result]) -> Result:
    """Return the result of `external_call`, or raise TimeoutError at the external call timeout.

    A socket timeout bounds one read, not a whole SMTP dialogue or a token exchange followed by a
    request. `external_call` runs in another thread and must not use the database.
    """
    if not connection.in_atomic_block:
        # Return the connection to the pool, or a slow third party would starve sync of it.
        connection.close()
    executor = ThreadPoolExecutor(max_workers=1)
    try:
        return executor.submit(external_call).result(settings.EXTERNAL_CALL_TIMEOUT_SECONDS)
    finally:
        executor.shutdown(wait=False)
