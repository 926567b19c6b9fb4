import pytest

from common.errors import STATUS_BY_CODE, ErrorCode
from tests.support.api import get_error


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_CODE) == set(ErrorCode)


def test_health_is_ok_with_a_database(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_an_unknown_path_is_a_404(anonymous_client):
    assert get_error(anonymous_client.get("/sync/pull/")) == (404, "not_found")


def test_a_wrong_method_is_a_405(anonymous_client):
    assert get_error(anonymous_client.get("/auth/verify")) == (405, "method_not_allowed")


def test_a_form_body_is_a_415(anonymous_client):
    response = anonymous_client.post("/auth/verify", {"email": "player@example.com"})

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff", b"[" * 100_000, b'{"records": {}}'],
    ids=["empty", "truncated", "array", "null", "not UTF-8", "deep", "wrong type"],
)
def test_a_malformed_body_is_a_400(phone, body):
    response = phone.post("/sync/push", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_an_unexpected_exception_is_a_500_without_details(phone, monkeypatch):
    def raise_error(account, since):
        raise RuntimeError("internal detail")

    monkeypatch.setattr("sync.views.pull_page", raise_error)
    phone.raise_request_exception = False

    response = phone.get("/sync/pull")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
