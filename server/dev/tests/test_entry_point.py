import os
import re
import subprocess
import uuid

import pytest
import requests
from django.db import connection

from tests.support.processes import (
    build_database_url,
    find_free_port,
    run_python,
    start_python,
    wait_for_health,
)


@pytest.fixture(scope="module")
def dev_server(django_db_setup, django_db_blocker):
    """Yield the URL and stdout of a dev server whose database did not exist."""
    database_name = f"test_castquill_dev_{uuid.uuid4().hex}"
    environment = {**os.environ, "DATABASE_URL": build_database_url(database_name)}
    port = find_free_port()
    arguments = ["-m", "dev", "--host=127.0.0.1", f"--port={port}"]
    try:
        with start_python(arguments, environment, stdout=subprocess.PIPE, text=True) as process:
            wait_for_health(port, process)
            yield f"http://127.0.0.1:{port}", process.stdout
    finally:
        with django_db_blocker.unblock(), connection.cursor() as cursor:
            cursor.execute(f"DROP DATABASE IF EXISTS {database_name} WITH (FORCE)")


def test_the_printed_code_signs_in(dev_server):
    url, stdout = dev_server
    requests.post(f"{url}/auth/request-code", json={"email": "a@example.com"}).raise_for_status()

    mail_line = next(line for line in stdout if line.startswith("Mail to a@example.com"))
    body = {"email": "a@example.com", "code": re.search(r"\d{6}", mail_line).group()}

    assert requests.post(f"{url}/auth/verify", json=body).status_code == 200


@pytest.mark.parametrize("platform", ["ios", "android"])
@pytest.mark.parametrize(
    ("receipt", "expected_fields"),
    [
        ("dev:yearly:a:4102444800123", {"plan": "yearly", "expiresAt": "2100-01-01T00:00:00.123Z"}),
        ("dev:monthly:b:1000", {"plan": "none"}),
        ("dev:weekly:c:1000", {"code": "receipt_invalid"}),
    ],
)
def test_the_fake_store_reads_dev_receipts(dev_server, platform, receipt, expected_fields):
    url, _ = dev_server

    reply = requests.post(f"{url}/billing/verify", json={"platform": platform, "receipt": receipt})

    assert expected_fields.items() <= reply.json().items()


def test_the_browser_preview_is_allowed(dev_server):
    url, _ = dev_server

    response = requests.get(f"{url}/health", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_an_unreachable_database_is_reported_in_one_line(refusing_port):
    database_url = f"postgres://127.0.0.1:{refusing_port}/castquill"

    result = run_python(["-m", "dev"], {**os.environ, "DATABASE_URL": database_url})

    [line] = (result.stdout + result.stderr).splitlines()
    assert line.startswith("Start PostgreSQL")
    assert result.returncode == 1
