"""Runs the server as it is deployed: in its own process, under the production settings."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from urllib.parse import urlsplit

import requests
from django.conf import settings
from django.db import connection

from tests.support.concurrency import wait_until


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as reserved_socket:
        return reserved_socket.getsockname()[1]


def build_database_url(database_name):
    url = urlsplit(settings.DATABASE_URL)
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"


def build_production_environment(directory, redis_url):
    """The store credentials are placeholders: these processes must never be asked to verify."""
    placeholder_file = directory / "placeholder.json"
    placeholder_file.write_text("{}")
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": settings.SECRET_KEY,
        "ACCOUNT_HMAC_KEY": settings.ACCOUNT_HMAC_KEY,
        "ALLOWED_HOSTS": "127.0.0.1",
        "NUM_PROXIES": "1",
        "OPERATOR_NAME": settings.OPERATOR_NAME,
        "SUPPORT_EMAIL": settings.SUPPORT_EMAIL,
        "DATABASE_URL": build_database_url(connection.settings_dict["NAME"]),
        "REDIS_URL": redis_url,
        "EMAIL_HOST": "127.0.0.1",
        "DEFAULT_FROM_EMAIL": settings.DEFAULT_FROM_EMAIL,
        "APP_STORE_ISSUER_ID": "issuer-id",
        "APP_STORE_KEY_ID": "key-id",
        "APP_STORE_PRIVATE_KEY_FILE": str(placeholder_file),
        "APP_STORE_ROOT_CERTIFICATE_FILE": str(placeholder_file),
        "GOOGLE_PLAY_KEY_FILE": str(placeholder_file),
        "S3_BUCKET": "",
        "PORTRAIT_DIRECTORY": str(directory / "portraits"),
    }


def run_python(arguments, environment, cwd=settings.BASE_DIR):
    command = [sys.executable, *arguments]
    return subprocess.run(command, env=environment, cwd=cwd, capture_output=True, text=True)


@contextmanager
def start_python(arguments, environment, cwd=settings.BASE_DIR, **popen_options):
    command = [sys.executable, *arguments]
    with subprocess.Popen(command, env=environment, cwd=cwd, **popen_options) as process:
        try:
            yield process
        finally:
            process.terminate()


def wait_for_health(port, process):
    def is_healthy():
        assert process.poll() is None, "The server process exited."
        try:
            return requests.get(f"http://127.0.0.1:{port}/health", timeout=10).ok
        except requests.ConnectionError:
            return False

    wait_until(is_healthy)


@contextmanager
def start_server(environment, cwd=settings.BASE_DIR):
    """Yield the port of a healthy ASGI process."""
    port = find_free_port()
    arguments = ["-m", "uvicorn", "config.asgi:application", "--host=127.0.0.1", f"--port={port}"]
    options = ["--lifespan=off", "--log-level=warning", "--no-proxy-headers"]
    with start_python([*arguments, *options], environment, cwd) as process:
        wait_for_health(port, process)
        yield port


def send_request(port, token, method, path, **request_options):
    """Send a request as the TLS-terminating proxy would forward it."""
    headers = {"Authorization": f"Bearer {token}", "X-Forwarded-Proto": "https"}
    url = f"http://127.0.0.1:{port}{path}"
    return requests.request(method, url, headers=headers, timeout=30, **request_options)


def pull_record_ids(port, token):
    record_ids, query = [], {}
    while True:
        response = send_request(port, token, "GET", "/sync/pull", params=query)
        response.raise_for_status()
        page = response.json()
        record_ids += [record["id"] for record in page["records"]]
        query = {"since": page["nextSince"]}
        if not page["hasMore"]:
            return record_ids
