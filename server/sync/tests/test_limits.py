import pytest

from accounts.models import Account
from sync.models import Record
from tests.support.api import get_error
from tests.support.factories import build_record, format_time, get_future_time

MAX_NAME_LENGTH = 256 * 1024 - len('{"name":""}')


def build_nested_data(depth):
    return {"child": build_nested_data(depth - 1)} if depth > 1 else {}


BAD_RECORDS = {
    "not an object": ("text", "record_invalid"),
    "missing fields": ({"kind": "character"}, "record_invalid"),
    "unknown kind": (build_record(kind="monster"), "record_invalid"),
    "surrogate in kind": (build_record(kind="\ud800"), "record_invalid"),
    "empty id": (build_record(""), "record_invalid"),
    "long id": (build_record("x" * 201), "record_invalid"),
    "NUL in id": (build_record("a\0"), "record_invalid"),
    "surrogate in id": (build_record("\ud800"), "record_invalid"),
    "NUL in value": (build_record(data={"notes": ["\0"]}), "record_invalid"),
    "NUL in key": (build_record(data={"\0": 1}), "record_invalid"),
    "surrogate in data": (build_record(name="\udfff"), "record_invalid"),
    "infinite number": (build_record(data={"hp": float("inf")}), "record_invalid"),
    "array as data": (build_record(data=[]), "record_invalid"),
    "large schemaVersion": (build_record(schemaVersion=2**31), "record_invalid"),
    "malformed updatedAt": (build_record(updatedAt="today"), "record_invalid"),
    "ancient updatedAt": (build_record(updatedAt="0001-01-01T00:00:00Z"), "record_invalid"),
    "future updatedAt": (build_record(updatedAt="2999-01-01T00:00:00Z"), "record_future_dated"),
    "33 levels": (build_record(data=build_nested_data(33)), "record_too_deep"),
    "one byte too large": (build_record(name="x" * (MAX_NAME_LENGTH + 1)), "record_too_large"),
}


@pytest.mark.parametrize(("bad_record", "error_code"), BAD_RECORDS.values(), ids=BAD_RECORDS)
def test_a_bad_record_is_rejected_without_blocking_the_batch(phone, bad_record, error_code):
    results = phone.push_records(build_record("before"), bad_record, build_record("after"))

    assert [result["status"] for result in results] == ["applied", "rejected", "applied"]
    assert results[1]["error"]["code"] == error_code
    assert Record.objects.count() == 2


def test_records_at_each_limit_are_accepted(phone):
    results = phone.push_records(
        build_record("x" * 200),
        build_record("deep", data=build_nested_data(32)),
        build_record("large", name="x" * MAX_NAME_LENGTH),
        build_record("skewed", updatedAt=format_time(get_future_time(minutes=5))),
    )

    assert [result["status"] for result in results] == ["applied"] * 4


def test_a_push_of_201_records_is_a_413(phone):
    response = phone.send_push(*[build_record(str(index)) for index in range(201)])

    assert get_error(response) == (413, "too_many_records")


def test_a_push_over_five_megabytes_is_a_413(phone):
    records = [build_record(str(index), name="x" * 250_000) for index in range(21)]

    assert get_error(phone.send_push(*records)) == (413, "payload_too_large")


def test_a_full_account_rejects_new_records_and_accepts_edits(phone):
    Account.objects.update(record_count=19_999)
    phone.push_records(build_record("last"))

    new_result, edit_result = phone.push_records(
        build_record("excess"), build_record("last", minute=1, base_minute=0)
    )

    assert new_result["error"]["code"] == "record_limit_reached"
    assert edit_result["status"] == "applied"
