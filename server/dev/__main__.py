"""Runs the development server: `poetry -C server run python -m dev`."""

import argparse
import os
import sys

import django
import psycopg
import uvicorn
from django.core.management import call_command
from django.db import connection

from dev.database import create_database_if_missing


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run the dev server.")
    parser.add_argument("--host", default="0.0.0.0")  # noqa: S104
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    try:
        create_database_if_missing()
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            "Start PostgreSQL, or set DATABASE_URL to a server and role that can create a "
            f"database, then run this again ({reason})."
        )
    call_command("migrate", verbosity=0)
    connection.close()
    uvicorn.run("config.asgi:application", host=arguments.host, port=arguments.port, lifespan="off")


if __name__ == "__main__":
    main()
