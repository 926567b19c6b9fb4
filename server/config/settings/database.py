from typing import Any

import environ

POOL_TIMEOUT_SECONDS = 5


def build_database_settings(database_url: str, pool_size: int = 10) -> dict[str, Any]:
    """Return a DATABASES entry. ASGI runs each request in a new thread, so it needs a pool."""
    database: dict[str, Any] = environ.Env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": POOL_TIMEOUT_SECONDS,
        "pool": {
            "min_size": 1,
            "max_size": pool_size,
            "timeout": POOL_TIMEOUT_SECONDS,
            # The default backs off for five minutes, which would prolong a database outage.
            "reconnect_timeout": POOL_TIMEOUT_SECONDS,
        },
        **database.get("OPTIONS", {}),
    }
    return database
