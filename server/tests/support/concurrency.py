import threading
import time
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(functions):
    """Start every function at once, each with its own database connection; return the results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until(predicate, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {timeout_seconds} seconds.")
        time.sleep(0.05)
