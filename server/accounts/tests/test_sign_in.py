from collections import Counter
from datetime import timedelta

import pytest
from django.core import serializers
from rest_framework.test import APIClient

from accounts.digests import digest_address
from accounts.models import Account, RateLimitWindow, SignInCode
from tests.support.api import (
    ADDRESS,
    get_error,
    make_incorrect_code,
    read_last_code,
    request_code,
    sign_in,
    verify_code,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_subscriber, get_future_time


def test_the_emailed_code_gives_a_working_token(anonymous_client):
    token = sign_in(anonymous_client)["token"]

    response = anonymous_client.get("/billing/entitlement", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert response.status_code == 200


def test_the_account_id_ignores_case_and_surrounding_whitespace(anonymous_client):
    first_session = sign_in(anonymous_client, "player@example.com")
    second_session = sign_in(anonymous_client, " Player@Example.COM ")

    assert first_session["accountId"] == second_session["accountId"]


def test_sign_in_returns_the_entitlement_of_the_account(anonymous_client):
    create_subscriber(address_digest=digest_address(ADDRESS))

    assert sign_in(anonymous_client)["entitlement"]["plan"] == "yearly"


def test_a_code_works_once(anonymous_client):
    sign_in(anonymous_client)

    assert get_error(verify_code(anonymous_client, read_last_code())) == (400, "code_expired")


def test_an_incorrect_code_reports_the_remaining_attempts(anonymous_client):
    request_code(anonymous_client)

    response = verify_code(anonymous_client, make_incorrect_code())

    assert get_error(response) == (400, "code_incorrect")
    assert response.json()["attemptsRemaining"] == 4


def test_the_fifth_attempt_can_succeed(anonymous_client):
    request_code(anonymous_client)
    for _ in range(4):
        verify_code(anonymous_client, make_incorrect_code())

    assert verify_code(anonymous_client, read_last_code()).status_code == 200


def test_the_correct_code_fails_after_five_attempts(anonymous_client):
    request_code(anonymous_client)
    for _ in range(5):
        verify_code(anonymous_client, make_incorrect_code())

    assert get_error(verify_code(anonymous_client, read_last_code())) == (400, "code_exhausted")


def test_a_code_expires_after_ten_minutes(anonymous_client, time_machine):
    request_code(anonymous_client)
    time_machine.move_to(get_future_time() + timedelta(minutes=10, seconds=1))

    assert get_error(verify_code(anonymous_client, read_last_code())) == (400, "code_expired")


def test_a_new_code_replaces_the_previous_one(anonymous_client, monkeypatch):
    random_values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_values))
    request_code(anonymous_client)
    request_code(anonymous_client)

    assert get_error(verify_code(anonymous_client, "111111")) == (400, "code_incorrect")


def test_a_code_is_bound_to_its_address(anonymous_client):
    request_code(anonymous_client)

    response = verify_code(anonymous_client, read_last_code(), "other@example.com")

    assert get_error(response) == (400, "code_expired")


def test_replies_do_not_reveal_whether_an_account_exists(anonymous_client):
    sign_in(anonymous_client)

    def collect_replies(address):
        request_reply = request_code(anonymous_client, address)
        verify_reply = verify_code(anonymous_client, make_incorrect_code(), address)
        return request_reply.status_code, request_reply.content, verify_reply.content

    assert collect_replies(ADDRESS) == collect_replies("unknown@example.com")


def test_the_database_holds_no_address_or_code(anonymous_client):
    sign_in(anonymous_client)
    request_code(anonymous_client)

    rows = [row for model in (Account, SignInCode, RateLimitWindow) for row in model.objects.all()]
    dump = serializers.serialize("json", rows)

    assert "player" not in dump
    assert "127.0.0.1" not in dump
    assert f'"{read_last_code()}"' not in dump


@pytest.mark.parametrize("address", ["", "player", "a@example.com\r\nBcc: b@example.com"])
def test_a_malformed_address_is_a_field_error(anonymous_client, address):
    response = request_code(anonymous_client, address)

    assert get_error(response) == (400, "invalid_request")
    assert list(response.json()["fieldErrors"]) == ["email"]


@pytest.mark.django_db(transaction=True)
def test_forty_concurrent_guesses_get_exactly_five_attempts():
    request_code(APIClient())
    code = make_incorrect_code()

    responses = run_concurrently([lambda: verify_code(APIClient(), code)] * 40)

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"code_incorrect": 5, "code_exhausted": 35}


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_the_correct_code_give_one_token():
    request_code(APIClient())
    code = read_last_code()

    responses = run_concurrently([lambda: verify_code(APIClient(), code)] * 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}
