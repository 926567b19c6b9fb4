"""Several processes on one database and one Redis. Skipped unless REDIS_URL is set."""

import json
import uuid
from functools import partial

import pytest
from celery import Celery
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from accounts.models import SignInCode
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.factories import build_record, get_future_time
from tests.support.processes import pull_record_ids, send_request, start_python, start_server

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


@pytest.fixture(scope="module")
def ports(redis_environment):
    with start_server(redis_environment) as first, start_server(redis_environment) as second:
        yield first, second


@pytest.fixture
def tablet_socket(ports, tablet):
    """A subscribed WebSocket on the second process."""
    with connect(f"ws://127.0.0.1:{ports[1]}/sync/live", proxy=None) as socket:
        socket.send(json.dumps({"type": "authenticate", "token": tablet.token}))
        assert json.loads(socket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}
        yield socket


def push_record(port, token, record_id):
    body = {"records": [build_record(record_id)]}
    send_request(port, token, "POST", "/sync/push", json=body).raise_for_status()


def test_a_push_to_one_process_notifies_a_socket_on_the_other(ports, phone, tablet_socket):
    push_record(ports[0], phone.token, "wizard")

    assert json.loads(tablet_socket.recv(TIMEOUT_SECONDS)) == {"type": "changed"}


def test_sign_out_on_one_process_closes_a_socket_on_the_other(ports, tablet, tablet_socket):
    send_request(ports[0], tablet.token, "POST", "/auth/signout")

    with pytest.raises(ConnectionClosed, match="4401"):
        tablet_socket.recv(TIMEOUT_SECONDS)


def test_both_processes_agree_on_the_order_of_concurrent_pushes(ports, phone):
    pushes = [
        partial(push_record, ports[index % 2], phone.token, str(index)) for index in range(20)
    ]

    run_concurrently(pushes)

    first_ids, second_ids = (pull_record_ids(port, phone.token) for port in ports)
    assert first_ids == second_ids
    assert sorted(map(int, first_ids)) == list(range(20))


def test_a_worker_runs_a_job_from_the_broker(redis_environment):
    SignInCode.objects.create(address_digest="expired", expires_at=get_future_time(minutes=-1))
    queue_name = f"test-{uuid.uuid4()}"
    arguments = ["-m", "celery", "--app=config", "worker", "--concurrency=1", "--without-mingle"]

    with (
        start_python([*arguments, f"--queues={queue_name}"], redis_environment),
        Celery(broker=redis_environment["REDIS_URL"], set_as_current=False) as producer,
    ):
        producer.send_task("accounts.tasks.delete_expired_credentials", queue=queue_name)
        wait_until(lambda: not SignInCode.objects.exists())

    assert SignInCode.objects.count() == 0
