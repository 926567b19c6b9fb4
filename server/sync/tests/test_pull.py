import threading
from functools import partial

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.support.api import get_error
from tests.support.concurrency import run_concurrently
from tests.support.device import Device
from tests.support.factories import build_record, create_subscriber, get_future_time


def build_records(record_count, prefix="record", **fields):
    return [build_record(f"{prefix}-{index}", **fields) for index in range(record_count)]


def list_ids(records):
    return [record["id"] for record in records]


def count_queries(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    return len(queries)


def test_a_pull_returns_only_what_changed_since_the_cursor(phone, tablet):
    phone.push_records(build_record("first"))
    tablet.pull_records()
    phone.push_records(build_record("second"))

    assert list_ids(tablet.pull_records()) == ["second"]
    assert tablet.pull_records() == []


def test_a_late_offline_push_reaches_a_device_that_has_already_pulled(phone, tablet):
    tablet.push_records(build_record("edited-at-20:00", minute=60))
    tablet.pull_records()

    phone.push_records(build_record("edited-at-19:05", minute=5))

    assert list_ids(tablet.pull_records()) == ["edited-at-19:05"]


def test_a_server_clock_that_runs_behind_hides_no_change(phone, tablet, time_machine):
    time_machine.move_to(get_future_time(hours=2))
    phone.push_records(build_record("first"))
    tablet.pull_records()
    time_machine.move_to(get_future_time(hours=-1))

    phone.push_records(build_record("second"))

    assert list_ids(tablet.pull_records()) == ["second"]


@pytest.mark.parametrize(("extra_count", "has_more"), [(0, False), (1, True)])
def test_a_page_holds_200_records(phone, extra_count, has_more):
    phone.push_records(*build_records(200))
    phone.push_records(*build_records(extra_count, "extra"))

    page = phone.pull_page()

    assert (len(page["records"]), page["hasMore"]) == (200, has_more)
    assert len(phone.pull_records()) == extra_count


def test_a_page_holds_two_megabytes(phone):
    phone.push_records(*build_records(12, name="x" * 250_000))

    assert [len(phone.pull_page()["records"]) for _ in range(2)] == [8, 4]


def test_pages_deliver_each_record_and_conflict_once(phone):
    phone.push_records(*build_records(150, minute=1, name="Earlier"))
    phone.push_records(*build_records(150, minute=2, name="Later"))

    pages = [phone.pull_page(), phone.pull_page()]

    assert [(len(page["records"]), len(page["conflicts"])) for page in pages] == [
        (150, 50),
        (0, 100),
    ]


@pytest.mark.parametrize("since", ["yesterday", "2025-13-01T00:00:00Z", "0001-01-01T00:00+01:00"])
def test_a_malformed_cursor_is_a_400(phone, since):
    assert get_error(phone.get("/sync/pull", {"since": since})) == (400, "invalid_request")


def test_the_query_count_does_not_depend_on_the_batch_size(phone):
    def count_sync_queries(record_count):
        earlier = build_records(record_count, f"of-{record_count}", minute=1, name="Earlier")
        later = build_records(record_count, f"of-{record_count}", minute=2, name="Later")
        return {
            "insert": count_queries(lambda: phone.push_records(*earlier)),
            "pull": count_queries(phone.pull_page),
            "conflict": count_queries(lambda: phone.push_records(*later)),
            "pull_conflicts": count_queries(phone.pull_page),
        }

    assert count_sync_queries(1) == count_sync_queries(200)


@pytest.mark.django_db(transaction=True)
def test_a_polling_reader_misses_no_record_of_concurrent_writers():
    account = create_subscriber()
    reader = Device(account)
    batches = [build_records(100, f"writer-{index}") for index in range(8)]
    finished_events = [threading.Event() for _ in batches]

    def write_records(device, records, finished_event):
        try:
            for offset in range(0, len(records), 2):
                device.push_records(*records[offset : offset + 2])
        finally:
            finished_event.set()

    def poll_records():
        records = []
        while not all(event.is_set() for event in finished_events):
            records += reader.pull_records()
        return records + reader.pull_records()

    writers = [
        partial(write_records, Device(account), records, event)
        for records, event in zip(batches, finished_events, strict=True)
    ]
    pulled_records, *_ = run_concurrently([poll_records, *writers])

    expected_ids = [record["id"] for records in batches for record in records]
    assert sorted(list_ids(pulled_records)) == sorted(expected_ids)
