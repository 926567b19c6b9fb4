import itertools
import threading

import pytest

from tests.support.concurrency import run_concurrently, wait_until
from tests.support.factories import build_record
from tests.support.postgres_cluster import PG_CTL, start_postgres_cluster
from tests.support.processes import pull_record_ids, run_python, send_request, start_server

pytestmark = pytest.mark.skipif(PG_CTL is None, reason="pg_ctl is not installed.")

SEED_SCRIPT = """
from django.core.management import call_command
from accounts.sessions import issue_token
from tests.support.factories import create_subscriber
call_command("migrate", verbosity=0)
print(issue_token(create_subscriber()))
"""


class PushLoad:
    """Pushes new records until stopped, and remembers each outcome."""

    def __init__(self, port, token):
        self.port = port
        self.token = token
        self.record_numbers = itertools.count()
        self.acknowledged_ids = []
        self.error_codes = []
        self.stop_event = threading.Event()

    def push_until_stopped(self):
        while not self.stop_event.is_set():
            record_id = str(next(self.record_numbers))
            body = {"records": [build_record(record_id)]}
            response = send_request(self.port, self.token, "POST", "/sync/push", json=body)
            if response.ok:
                self.acknowledged_ids.append(record_id)
            else:
                self.error_codes.append(response.json()["code"])

    def wait_for_acknowledgements(self, count):
        expected_count = len(self.acknowledged_ids) + count
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)


@pytest.fixture
def cluster():
    with start_postgres_cluster() as cluster:
        yield cluster


@pytest.fixture
def load(cluster, environment):
    environment["DATABASE_URL"] = cluster.url
    seed_result = run_python(["manage.py", "shell", "-v0", "-c", SEED_SCRIPT], environment)
    assert seed_result.returncode == 0, seed_result.stderr
    with start_server(environment) as port:
        yield PushLoad(port, token=seed_result.stdout.strip())


def test_a_crash_under_load_loses_no_acknowledged_write(cluster, load):
    def restart_cluster():
        try:
            load.wait_for_acknowledgements(50)
            cluster.crash()
            try:
                assert send_request(load.port, load.token, "GET", "/health").status_code == 503
            finally:
                cluster.start()
            load.wait_for_acknowledgements(50)
        finally:
            load.stop_event.set()

    run_concurrently([restart_cluster, *[load.push_until_stopped] * 4])

    assert set(load.acknowledged_ids) <= set(pull_record_ids(load.port, load.token))
    assert set(load.error_codes) == {"service_unavailable"}
