import jwt
import pytest

from tests.support.api import get_error, verify_receipt
from tests.support.certificates import SigningChain
from tests.support.factories import format_time, get_future_time
from tests.support.mock_app_store import build_transaction, to_milliseconds

RECEIPT_INVALID = (400, "receipt_invalid")


@pytest.fixture
def verify(anonymous_client, app_store):
    return lambda receipt: verify_receipt(anonymous_client, "ios", receipt)


@pytest.fixture(autouse=True)
def receipt(app_store):
    """The receipt of an active subscription, so that only verification can refuse a forgery."""
    return app_store.set_subscription()


@pytest.mark.parametrize("plan", ["monthly", "yearly"])
@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_an_active_subscription_grants_its_plan(app_store, verify, plan, environment):
    expires_at = get_future_time(days=9)
    receipt = app_store.set_subscription(
        productId=f"castquill.{plan}", environment=environment, expires_at=expires_at
    )

    entitlement = verify(receipt).json()

    assert (entitlement["plan"], entitlement["expiresAt"]) == (plan, format_time(expires_at))


def test_an_old_receipt_gets_the_renewed_expiry(app_store, verify):
    old_receipt = app_store.set_subscription(expires_at=get_future_time(days=-1))
    renewed_expiry = get_future_time(days=29)
    app_store.set_subscription(expires_at=renewed_expiry)

    assert verify(old_receipt).json()["expiresAt"] == format_time(renewed_expiry)


def test_a_grace_period_grants_until_it_ends(app_store, verify):
    grace_period_end = get_future_time(days=3)
    receipt = app_store.set_subscription(4, grace_period_end, expires_at=get_future_time(days=-1))

    assert verify(receipt).json()["expiresAt"] == format_time(grace_period_end)


@pytest.mark.parametrize("status", [2, 3, 5], ids=["expired", "billing retry", "revoked"])
def test_an_inactive_status_grants_nothing(app_store, verify, receipt, status):
    app_store.set_subscription(status)

    entitlement = verify(receipt).json()

    assert (entitlement["plan"], entitlement["expiresAt"]) == ("none", None)


def test_a_refund_grants_nothing(app_store, verify, receipt):
    app_store.set_subscription(revocationDate=to_milliseconds(get_future_time()))

    assert verify(receipt).json()["plan"] == "none"


def test_another_subscription_of_the_customer_is_ignored(app_store, verify, receipt):
    app_store.set_subscription(2)
    app_store.set_subscription(originalTransactionId="77")

    assert verify(receipt).json()["plan"] == "none"


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "app.other"},
        {"productId": "castquill.lifetime"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"signedDate": 0},
    ],
    ids=str,
)
def test_a_signed_transaction_with_a_wrong_field_is_invalid(app_store, verify, fields):
    receipt = app_store.chain.sign_payload(build_transaction(**fields))

    assert get_error(verify(receipt)) == RECEIPT_INVALID


def test_a_signature_by_another_key_is_invalid(app_store, verify):
    receipt = SigningChain().sign_payload(build_transaction(), x5c=app_store.chain.x5c)

    assert get_error(verify(receipt)) == RECEIPT_INVALID


@pytest.mark.parametrize("forged_count", [1, 2, 3])
def test_a_chain_that_does_not_lead_to_the_root_is_invalid(app_store, verify, forged_count):
    forged_chain = SigningChain()
    x5c = forged_chain.x5c[:forged_count] + app_store.chain.x5c[forged_count:]

    receipt = forged_chain.sign_payload(build_transaction(), x5c)

    assert get_error(verify(receipt)) == RECEIPT_INVALID


@pytest.mark.parametrize(
    "defect",
    [{"leaf_oid": None}, {"intermediate_oid": None}, {"is_intermediate_ca": False}],
    ids=str,
)
def test_a_chain_that_the_root_issued_for_another_purpose_is_invalid(app_store, verify, defect):
    receipt = SigningChain(app_store.chain.root, **defect).sign_payload(build_transaction())

    assert get_error(verify(receipt)) == RECEIPT_INVALID


def test_a_chain_of_two_certificates_is_invalid(app_store, verify):
    receipt = app_store.chain.sign_payload(build_transaction(), x5c=app_store.chain.x5c[:2])

    assert get_error(verify(receipt)) == RECEIPT_INVALID


@pytest.mark.parametrize("x5c", [7, "abc", [1, 2, 3], ["AAAA"] * 3, {"a": 1, "b": 2, "c": 3}])
def test_a_malformed_chain_is_invalid(app_store, verify, x5c):
    receipt = app_store.chain.sign_payload(build_transaction(), x5c)

    assert get_error(verify(receipt)) == RECEIPT_INVALID


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
def test_another_algorithm_is_invalid(app_store, verify, algorithm, key):
    receipt = jwt.encode(build_transaction(), key, algorithm, headers={"x5c": app_store.chain.x5c})

    assert get_error(verify(receipt)) == RECEIPT_INVALID


def test_a_status_response_with_a_bad_signature_counts_as_an_outage(app_store, verify, receipt):
    app_store.chain = SigningChain()
    app_store.set_subscription()

    assert get_error(verify(receipt)) == (503, "store_unavailable")
