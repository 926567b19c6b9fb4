import pytest

from tests.support.factories import build_record


def test_a_user_cannot_read_the_records_or_conflicts_of_another(phone, other_user_phone):
    phone.push_records(build_record(minute=1), build_record(minute=2, name="Concurrent"))
    other_user_phone.push_records(build_record("own-record"))

    page = other_user_phone.pull_page()

    assert [record["id"] for record in page["records"]] == ["own-record"]
    assert page["conflicts"] == []


def test_an_older_push_with_the_same_id_reveals_nothing(phone, other_user_phone):
    phone.push_records(build_record(minute=5))

    [result] = other_user_phone.push_records(build_record(minute=1))

    assert result == {"status": "applied", "record": None, "error": None}


@pytest.mark.parametrize("is_deleted", [False, True])
def test_a_user_cannot_overwrite_or_delete_the_record_of_another(
    phone, other_user_phone, is_deleted
):
    phone.push_records(build_record(minute=0, name="Mine"))

    other_user_phone.push_records(build_record(minute=9, name="Theirs", deleted=is_deleted))

    [record] = phone.pull_records()
    assert (record["data"], record["deleted"]) == ({"name": "Mine"}, False)
