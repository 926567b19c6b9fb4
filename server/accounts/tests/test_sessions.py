import jwt
import pytest

from accounts.models import DeviceSession, RateLimitWindow, SignInCode
from accounts.tasks import delete_expired_credentials
from tests.support.api import get_error, request_code
from tests.support.device import PORTRAIT_ID, Device
from tests.support.factories import get_future_time

PROTECTED_ENDPOINTS = [
    ("POST", "/auth/signout"),
    ("DELETE", "/auth/account"),
    ("GET", "/billing/entitlement"),
    ("POST", "/sync/push"),
    ("GET", "/sync/pull"),
    *[(method, f"/portraits/{PORTRAIT_ID}") for method in ("GET", "PUT", "DELETE")],
]


def is_signed_in(device):
    return device.get("/billing/entitlement").status_code == 200


@pytest.mark.parametrize(("method", "path"), PROTECTED_ENDPOINTS)
@pytest.mark.parametrize("header", ["", "Bearer not-a-token"])
def test_a_missing_or_malformed_token_is_a_401(anonymous_client, method, path, header):
    response = anonymous_client.generic(method, path, HTTP_AUTHORIZATION=header)

    assert get_error(response) == (401, "unauthenticated")


def test_a_token_signed_with_another_key_is_refused(phone):
    claims = jwt.decode(phone.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")
    phone.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    assert not is_signed_in(phone)


def test_sign_out_revokes_only_its_own_token(phone, tablet):
    assert phone.post("/auth/signout").status_code == 204

    assert not is_signed_in(phone)
    assert is_signed_in(tablet)


def test_a_token_lapses_after_180_days_without_use(phone, time_machine):
    time_machine.move_to(get_future_time(days=180, seconds=1))

    assert not is_signed_in(phone)


def test_use_extends_a_token(phone, time_machine):
    for _ in range(3):
        time_machine.move_to(get_future_time(days=179))

        assert is_signed_in(phone)


def test_cleanup_deletes_only_expired_credentials(phone, anonymous_client, time_machine):
    request_code(anonymous_client, "old@example.com", REMOTE_ADDR="192.0.2.1")
    time_machine.move_to(get_future_time(days=181))
    request_code(anonymous_client, "new@example.com", REMOTE_ADDR="192.0.2.2")
    new_device = Device(phone.account)

    delete_expired_credentials()

    assert SignInCode.objects.count() == 1
    assert RateLimitWindow.objects.count() == 3
    assert DeviceSession.objects.count() == 1
    assert is_signed_in(new_device)
