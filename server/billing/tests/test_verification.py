"""Behavior that both stores share."""

from datetime import timedelta
from functools import partial

import pytest

from billing.models import Plan, Subscription
from billing.stores.base import SubscriptionStatus
from billing.subscriptions import save_status
from billing.tasks import enqueue_due_rechecks
from tests.support.api import get_error, get_plan, verify_receipt
from tests.support.concurrency import run_concurrently
from tests.support.device import Device
from tests.support.factories import AccountFactory, get_future_time

EXPIRED_STATE = {"ios": 2, "android": "EXPIRED"}


@pytest.fixture(params=["ios", "android"])
def platform(request):
    return request.param


@pytest.fixture
def store(mock_stores, platform):
    return mock_stores[platform]


@pytest.fixture
def receipt(store):
    return store.set_subscription(expires_at=get_future_time(days=30))


@pytest.fixture
def buyer_phone(free_user_phone, platform, receipt):
    verify_receipt(free_user_phone, platform, receipt)
    return free_user_phone


def test_a_purchase_made_signed_out_attaches_after_sign_in(
    anonymous_client, free_user_phone, platform, receipt
):
    verify_receipt(anonymous_client, platform, receipt)
    assert free_user_phone.get("/sync/pull").status_code == 403

    verify_receipt(free_user_phone, platform, receipt)

    assert free_user_phone.get("/sync/pull").status_code == 200


def test_a_device_without_a_receipt_gets_the_entitlement_of_the_account(buyer_phone):
    assert get_plan(Device(buyer_phone.account)) == "monthly"


def test_a_subscription_serves_one_account_at_a_time(buyer_phone, platform, receipt):
    second_phone = Device(AccountFactory())

    verify_receipt(second_phone, platform, receipt)

    assert (get_plan(buyer_phone), get_plan(second_phone)) == ("none", "monthly")


def test_verifying_signed_out_does_not_detach(buyer_phone, anonymous_client, platform, receipt):
    verify_receipt(anonymous_client, platform, receipt)

    assert get_plan(buyer_phone) == "monthly"


def test_an_expired_receipt_does_not_hide_another_subscription(phone, store, platform):
    expired_receipt = store.set_subscription(EXPIRED_STATE[platform])

    assert verify_receipt(phone, platform, expired_receipt).json()["plan"] == "yearly"


def test_a_revoked_token_is_a_401(buyer_phone, platform, receipt):
    buyer_phone.post("/auth/signout")

    assert get_error(verify_receipt(buyer_phone, platform, receipt)) == (401, "unauthenticated")


def test_a_dev_receipt_is_invalid(anonymous_client, store, platform):
    response = verify_receipt(anonymous_client, platform, "dev:yearly:1:99999999999999")

    assert get_error(response) == (400, "receipt_invalid")


def test_verification_is_rate_limited(anonymous_client, platform, receipt, settings):
    settings.RATE_LIMITS = {"receipt-per-client": (1, timedelta(hours=1))}
    verify_receipt(anonymous_client, platform, receipt)

    assert get_error(verify_receipt(anonymous_client, platform, receipt)) == (429, "rate_limited")


@pytest.mark.parametrize("status", [200, 401, 429, 500], ids=["empty body", "401", "429", "500"])
def test_a_store_failure_is_a_503_and_keeps_the_entitlement(
    buyer_phone, store, platform, receipt, status
):
    store.failure_status = status

    response = verify_receipt(buyer_phone, platform, receipt)

    assert get_error(response) == (503, "store_unavailable")
    assert get_plan(buyer_phone) == "monthly"


def test_an_unreachable_store_is_a_503(anonymous_client, store, platform, receipt, refusing_port):
    url_option = {"ios": "production_url", "android": "api_url"}[platform]
    store.backend["OPTIONS"][url_option] = f"http://127.0.0.1:{refusing_port}"

    response = verify_receipt(anonymous_client, platform, receipt)

    assert get_error(response) == (503, "store_unavailable")


def test_a_slow_store_is_a_503(buyer_phone, store, platform, receipt, settings):
    settings.EXTERNAL_CALL_TIMEOUT_SECONDS = 0.2
    store.is_responsive.clear()

    assert get_error(verify_receipt(buyer_phone, platform, receipt)) == (503, "store_unavailable")


def test_a_recheck_finds_a_renewal(buyer_phone, store, time_machine):
    time_machine.move_to(get_future_time(days=30, minutes=1))
    store.set_subscription(expires_at=get_future_time(days=30))
    assert get_plan(buyer_phone) == "none"

    enqueue_due_rechecks()

    assert get_plan(buyer_phone) == "monthly"


@pytest.mark.parametrize(("hour_count", "expected_plan"), [(23, "monthly"), (25, "none")])
def test_a_daily_recheck_finds_a_refund(
    buyer_phone, store, platform, time_machine, hour_count, expected_plan
):
    store.set_subscription(EXPIRED_STATE[platform])
    time_machine.move_to(get_future_time(hours=hour_count))

    enqueue_due_rechecks()

    assert get_plan(buyer_phone) == expected_plan


def test_a_recheck_during_an_outage_keeps_the_entitlement_and_is_retried(
    buyer_phone, store, time_machine
):
    store.failure_status = 500
    time_machine.move_to(get_future_time(days=2))

    enqueue_due_rechecks()

    assert get_plan(buyer_phone) == "monthly"
    assert Subscription.objects.get().next_check_at < get_future_time(minutes=16)


def test_rechecks_stop_sixty_days_after_a_lapse(buyer_phone, time_machine):
    time_machine.move_to(get_future_time(days=30 + 61))

    enqueue_due_rechecks()

    assert Subscription.objects.get().next_check_at is None


def test_a_late_store_reply_does_not_overwrite_a_newer_one(db):
    refunded = SubscriptionStatus("1", Plan.MONTHLY, False, get_future_time(days=30))
    active = SubscriptionStatus("1", Plan.MONTHLY, True, get_future_time(days=30))

    save_status("ios", refunded, fetched_at=get_future_time())
    save_status("ios", active, fetched_at=get_future_time(seconds=-5))

    assert not Subscription.objects.get().is_granted


@pytest.mark.django_db(transaction=True)
def test_concurrent_claims_leave_one_account_subscribed(platform, receipt):
    devices = [Device(AccountFactory()) for _ in range(6)]

    run_concurrently([partial(verify_receipt, device, platform, receipt) for device in devices])

    assert sorted(map(get_plan, devices)) == ["monthly"] + ["none"] * 5
