from datetime import datetime

import pytest
from django.utils import timezone

from sync.models import Record
from tests.support.api import get_error
from tests.support.factories import build_record, get_future_time, subscribe_account


def strip_base(record):
    return {key: value for key, value in record.items() if key != "baseUpdatedAt"}


@pytest.mark.parametrize("kind", ["character", "playState", "favorite", "homebrew"])
def test_a_pushed_record_reaches_another_device(phone, tablet, kind):
    record = build_record("spell:fireball", kind=kind, data={"notes": ["é'; --", 1.5, None]})

    assert phone.push_records(record) == [{"status": "applied", "record": None, "error": None}]
    assert tablet.pull_records() == [strip_base(record)]


def test_kinds_do_not_share_ids(phone):
    phone.push_records(build_record(kind="character"), build_record(kind="playState"))

    assert [record["kind"] for record in phone.pull_records()] == ["character", "playState"]


def test_a_newer_version_replaces_the_row(phone):
    phone.push_records(build_record(minute=0))
    phone.push_records(build_record(minute=1, base_minute=0, name="Renamed"))

    assert Record.objects.get().data == {"name": "Renamed"}


@pytest.mark.parametrize("minute", [4, 5])
def test_a_version_that_is_not_strictly_newer_gets_the_winner_back(phone, tablet, minute):
    winner = build_record(minute=5, name="Winner")
    phone.push_records(winner)

    [result] = tablet.push_records(build_record(minute=minute, name="Loser"))

    assert result == {"status": "superseded", "record": strip_base(winner), "error": None}


def test_the_newest_version_within_a_batch_wins(phone):
    phone.push_records(*[build_record(minute=minute, name=str(minute)) for minute in (1, 3, 2)])

    assert Record.objects.get().data == {"name": "3"}


def test_a_tombstone_is_delivered(phone, tablet):
    phone.push_records(build_record(minute=0))
    tablet.pull_records()
    phone.push_records(build_record(minute=1, base_minute=0, deleted=True, data={}))

    assert [record["deleted"] for record in tablet.pull_records()] == [True]


def test_an_older_edit_does_not_resurrect_a_tombstone(phone, tablet):
    phone.push_records(build_record(minute=2, deleted=True, data={}))
    tablet.push_records(build_record(minute=1))

    assert Record.objects.get().deleted


def test_a_repeated_push_changes_nothing(phone):
    phone.push_records(build_record())
    rows_before = list(Record.objects.values())

    [result] = phone.push_records(build_record())

    assert result["status"] == "unchanged"
    assert list(Record.objects.values()) == rows_before


def test_replies_carry_the_server_time(phone):
    earliest_time = get_future_time()

    replies = [phone.send_push().json(), phone.pull_page()]

    for reply in replies:
        assert earliest_time <= datetime.fromisoformat(reply["serverTime"]) <= timezone.now()


def test_sync_needs_an_active_subscription(free_user_phone):
    assert get_error(free_user_phone.send_push()) == (403, "subscription_inactive")
    assert get_error(free_user_phone.get("/sync/pull")) == (403, "subscription_inactive")


def test_a_lapse_deletes_nothing(phone):
    phone.push_records(build_record())
    subscribe_account(phone.account, day_count=-1)
    assert phone.get("/sync/pull").status_code == 403

    subscribe_account(phone.account, day_count=30)

    assert len(phone.pull_records()) == 1


def test_sync_stops_when_the_subscription_expires(phone, time_machine):
    subscribe_account(phone.account, day_count=30)
    time_machine.move_to(get_future_time(days=30, seconds=1))

    assert get_error(phone.send_push()) == (403, "subscription_inactive")
