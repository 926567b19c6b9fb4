import pytest
from kombu.exceptions import OperationalError

from billing.tasks import (
    acknowledge_subscription,
    enqueue_due_rechecks,
    enqueue_pending_acknowledgements,
)
from tests.support.api import get_error, get_plan, verify_receipt
from tests.support.device import Device
from tests.support.factories import AccountFactory, format_time, get_future_time


@pytest.fixture
def verify(anonymous_client, google_play):
    return lambda token: verify_receipt(anonymous_client, "android", token)


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_a_paid_state_grants_until_expiry(google_play, verify, state):
    expires_at = get_future_time(days=9)
    token = google_play.set_subscription(
        state, expires_at=expires_at, product_id="castquill.yearly"
    )

    entitlement = verify(token).json()

    assert (entitlement["plan"], entitlement["expiresAt"]) == ("yearly", format_time(expires_at))


@pytest.mark.parametrize(
    "state", ["PENDING", "PENDING_PURCHASE_CANCELED", "PAUSED", "ON_HOLD", "EXPIRED"]
)
def test_an_unpaid_state_is_neither_granted_nor_acknowledged(google_play, verify, state):
    token = google_play.set_subscription(state)

    assert verify(token).json()["plan"] == "none"
    assert not google_play.is_acknowledged()


def test_a_canceled_subscription_grants_nothing_after_expiry(google_play, verify):
    token = google_play.set_subscription("CANCELED", expires_at=get_future_time(minutes=-1))

    assert verify(token).json()["plan"] == "none"


def test_a_refund_removes_the_entitlement(google_play, free_user_phone):
    token = google_play.set_subscription()
    verify_receipt(free_user_phone, "android", token)
    google_play.set_subscription("EXPIRED", expires_at=get_future_time())

    assert verify_receipt(free_user_phone, "android", token).json()["plan"] == "none"


def test_a_deferred_plan_change_keeps_the_current_plan(google_play, verify):
    token = google_play.set_subscription()
    google_play.purchases[token]["lineItems"].insert(0, {"productId": "castquill.yearly"})

    assert verify(token).json()["plan"] == "monthly"


def test_a_wrong_product_is_invalid(google_play, verify):
    token = google_play.set_subscription(product_id="castquill.lifetime")

    assert get_error(verify(token)) == (400, "receipt_invalid")


@pytest.mark.parametrize("status", [400, 404, 410], ids=["wrong app", "unknown", "long expired"])
def test_a_token_that_the_store_rejects_is_invalid(google_play, verify, status):
    google_play.failure_status = status

    assert get_error(verify("token")) == (400, "receipt_invalid")


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a#b", "a%2Fb", "x" * 2001], ids=range(6))
def test_a_malformed_token_never_reaches_the_store(verify, store_http_server, token):
    assert get_error(verify(token)) == (400, "receipt_invalid")
    assert [request.path for request, _ in store_http_server.log] == []


def test_refused_credentials_count_as_an_outage(google_play, verify):
    google_play.backend["OPTIONS"]["service_account_info"]["client_email"] = "other@example.com"

    assert get_error(verify(google_play.set_subscription())) == (503, "store_unavailable")


def test_a_new_purchase_is_acknowledged(google_play, verify):
    verify(google_play.set_subscription())

    assert google_play.is_acknowledged()


def test_a_failed_acknowledgement_is_retried(google_play, verify):
    google_play.acknowledgement_failure_count = 3

    verify(google_play.set_subscription())

    assert google_play.is_acknowledged()


def test_the_sweep_acknowledges_a_purchase_after_a_broker_outage(google_play, verify, monkeypatch):
    def raise_broker_error(subscription_id):
        raise OperationalError("Connection refused")

    with monkeypatch.context() as patch:
        patch.setattr(acknowledge_subscription, "delay", raise_broker_error)
        assert verify(google_play.set_subscription()).json()["plan"] == "monthly"
    assert not google_play.is_acknowledged()

    enqueue_pending_acknowledgements()

    assert google_play.is_acknowledged()


def test_a_linked_token_is_retired_although_it_was_never_verified(google_play, verify):
    old_token = google_play.set_subscription(token="old")

    verify(google_play.set_subscription(token="new", linkedPurchaseToken=old_token))

    assert verify(old_token).json()["plan"] == "none"


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
def test_an_unpaid_upgrade_keeps_the_linked_token(google_play, verify, state):
    old_token = google_play.set_subscription(token="old")

    verify(google_play.set_subscription(state, token="new", linkedPurchaseToken=old_token))

    assert verify(old_token).json()["plan"] == "monthly"


def test_an_upgrade_made_signed_out_stays_with_the_account(google_play, verify, free_user_phone):
    verify_receipt(free_user_phone, "android", google_play.set_subscription(token="old"))
    new_token = google_play.set_subscription(
        token="new", product_id="castquill.yearly", linkedPurchaseToken="old"
    )

    verify(new_token)

    assert get_plan(free_user_phone) == "yearly"


def test_an_upgrade_on_another_account_ends_access_on_the_first(google_play, free_user_phone):
    verify_receipt(free_user_phone, "android", google_play.set_subscription(token="old"))
    new_token = google_play.set_subscription(token="new", linkedPurchaseToken="old")

    verify_receipt(Device(AccountFactory()), "android", new_token)

    assert get_plan(free_user_phone) == "none"


def test_a_recheck_ends_a_purchase_that_the_store_no_longer_recognizes(
    google_play, free_user_phone, time_machine
):
    verify_receipt(free_user_phone, "android", google_play.set_subscription())
    google_play.purchases.clear()
    time_machine.move_to(get_future_time(days=2))

    enqueue_due_rechecks()

    assert get_plan(free_user_phone) == "none"
