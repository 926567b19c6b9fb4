import pytest

from sync.models import Conflict
from sync.tasks import delete_expired_conflicts
from tests.support.factories import build_record, get_future_time

EARLIER_EDIT = build_record(minute=1, base_minute=0, name="Earlier")
LATER_EDIT = build_record(minute=2, base_minute=0, name="Later")


def pull_conflict_names(device):
    return [conflict["record"]["data"]["name"] for conflict in device.pull_page()["conflicts"]]


@pytest.mark.parametrize("edits", [(EARLIER_EDIT, LATER_EDIT), (LATER_EDIT, EARLIER_EDIT)])
@pytest.mark.parametrize("kind", ["character", "homebrew"])
def test_the_losing_edit_reaches_every_device(phone, tablet, edits, kind):
    phone.push_records(build_record(minute=0, kind=kind))
    phone.push_records({**edits[0], "kind": kind})
    tablet.push_records({**edits[1], "kind": kind})

    assert pull_conflict_names(phone) == pull_conflict_names(tablet) == ["Earlier"]


@pytest.mark.parametrize("kind", ["playState", "favorite"])
def test_other_kinds_keep_no_losing_edit(phone, kind):
    phone.push_records({**EARLIER_EDIT, "kind": kind}, {**LATER_EDIT, "kind": kind})

    assert pull_conflict_names(phone) == []


def test_sequential_edits_are_no_conflict(phone, tablet):
    phone.push_records(EARLIER_EDIT)
    tablet.push_records(build_record(minute=2, base_minute=1, name="Later"))

    assert pull_conflict_names(phone) == []


def test_concurrent_edits_with_equal_data_are_no_conflict(phone, tablet):
    phone.push_records(EARLIER_EDIT)
    tablet.push_records({**LATER_EDIT, "data": EARLIER_EDIT["data"]})

    assert pull_conflict_names(phone) == []


def test_an_edit_that_loses_to_a_deletion_is_recoverable(phone, tablet):
    phone.push_records(EARLIER_EDIT)
    tablet.push_records({**LATER_EDIT, "deleted": True, "data": {}})

    assert pull_conflict_names(phone) == ["Earlier"]


def test_a_losing_deletion_is_no_conflict(phone, tablet):
    phone.push_records(LATER_EDIT)
    tablet.push_records({**EARLIER_EDIT, "deleted": True, "data": {}})

    assert pull_conflict_names(phone) == []


def test_a_repeated_losing_push_changes_nothing(phone, tablet):
    phone.push_records(LATER_EDIT)
    tablet.push_records(EARLIER_EDIT)
    phone.pull_page()
    since_before = phone.since

    tablet.push_records(EARLIER_EDIT)

    assert pull_conflict_names(phone) == []
    assert phone.since == since_before


def test_a_late_repeat_of_an_applied_push_is_no_conflict(phone, tablet):
    phone.push_records(EARLIER_EDIT)
    for minute in (2, 3):
        tablet.push_records(build_record(minute=minute, base_minute=minute - 1, name=str(minute)))

    [result] = phone.push_records(EARLIER_EDIT)

    assert result["status"] == "superseded"
    assert pull_conflict_names(phone) == []


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 0)])
def test_a_conflict_is_kept_for_thirty_days(phone, time_machine, day_count, expected_count):
    phone.push_records(EARLIER_EDIT, LATER_EDIT)
    time_machine.move_to(get_future_time(days=day_count))

    assert len(pull_conflict_names(phone)) == expected_count
    delete_expired_conflicts()
    assert Conflict.objects.count() == expected_count
