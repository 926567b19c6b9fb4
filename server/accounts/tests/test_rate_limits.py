from collections import Counter
from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from tests.support.api import get_error, request_code
from tests.support.concurrency import run_concurrently
from tests.support.factories import get_future_time


@pytest.fixture
def one_code_per_client(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "code-per-client": (1, timedelta(hours=1))}


def test_an_address_gets_five_codes_an_hour(anonymous_client):
    for index in range(5):
        request_code(anonymous_client, REMOTE_ADDR=f"192.0.2.{index}")

    response = request_code(anonymous_client, REMOTE_ADDR="192.0.2.99")

    assert get_error(response) == (429, "rate_limited")
    assert int(response["Retry-After"]) == response.json()["retryAfterSeconds"] > 0


def test_an_address_gets_fifteen_codes_a_day(anonymous_client, time_machine):
    statuses = []
    for _ in range(4):
        statuses += [request_code(anonymous_client).status_code for _ in range(5)]
        time_machine.move_to(get_future_time(minutes=61))

    assert statuses == [204] * 15 + [429] * 5


def test_a_client_gets_thirty_codes_an_hour(anonymous_client):
    responses = [request_code(anonymous_client, f"p{index}@example.com") for index in range(31)]

    assert [response.status_code for response in responses] == [204] * 30 + [429]


def test_a_client_cannot_choose_its_identity(anonymous_client, one_code_per_client):
    request_code(anonymous_client, HTTP_X_FORWARDED_FOR="192.0.2.1")

    assert request_code(anonymous_client, HTTP_X_FORWARDED_FOR="192.0.2.2").status_code == 429


def test_behind_a_proxy_the_last_forwarded_address_is_the_client(
    anonymous_client, one_code_per_client, settings
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    headers = ["192.0.2.7, 192.0.2.1", "192.0.2.8, 192.0.2.1", "192.0.2.7, 192.0.2.2"]

    responses = [request_code(anonymous_client, HTTP_X_FORWARDED_FOR=value) for value in headers]

    assert [response.status_code for response in responses] == [204, 429, 204]


def test_an_ipv6_network_is_one_client(anonymous_client, one_code_per_client):
    request_code(anonymous_client, REMOTE_ADDR="2001:db8::1")

    assert request_code(anonymous_client, REMOTE_ADDR="2001:db8::2").status_code == 429


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_cannot_exceed_the_limit():
    responses = run_concurrently([lambda: request_code(APIClient())] * 20)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 15}
