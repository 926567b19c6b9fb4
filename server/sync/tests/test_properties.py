from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis.extra.django import TestCase

from tests.support.device import Device
from tests.support.factories import build_record, create_subscriber

storable_text = st.text(st.characters(codec="utf-8", exclude_characters="\0"))
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats(-1e15, 1e15) | storable_text,
    lambda children: st.lists(children) | st.dictionaries(storable_text, children),
    max_leaves=10,
)


class SyncProperties(TestCase):
    @settings(max_examples=30, deadline=None, derandomize=True)
    @given(json_values)
    def test_data_survives_a_round_trip(self, value):
        device = Device(create_subscriber())

        device.push_records(build_record(data={"value": value}))

        assert device.pull_records()[0]["data"] == {"value": value}

    @settings(max_examples=30, deadline=None, derandomize=True)
    @given(st.lists(st.integers(1, 50), min_size=1, max_size=6))
    def test_concurrent_edits_in_any_order_keep_every_version(self, minutes):
        device = Device(create_subscriber())

        for minute in minutes:
            device.push_records(build_record(minute=minute, base_minute=0, name=minute))

        page = device.pull_page()
        *expected_losers, expected_winner = sorted(set(minutes))
        losers = [conflict["record"]["data"]["name"] for conflict in page["conflicts"]]
        assert [record["data"]["name"] for record in page["records"]] == [expected_winner]
        assert sorted(losers) == expected_losers
