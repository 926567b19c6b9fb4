import pytest

from accounts.models import Account
from tests.support.api import ADDRESS, make_incorrect_code, read_last_code, sign_in


def request_deletion(client, address=ADDRESS):
    return client.post("/account-deletion", {"email": address})


def confirm_deletion(client, code, address=ADDRESS):
    return client.post("/account-deletion/confirm", {"email": address, "code": code})


@pytest.mark.parametrize(
    ("path", "heading"),
    [
        ("/terms", "Terms of use"),
        ("/privacy", "Privacy policy"),
        ("/account-deletion", "Delete your account"),
    ],
)
def test_a_page_is_public_and_gives_the_contact(client, path, heading):
    text = client.get(path).text

    assert f"<h1>{heading}</h1>" in text
    assert "mailto:support@example.com" in text


def test_the_emailed_code_deletes_the_account(anonymous_client):
    sign_in(anonymous_client)
    request_deletion(anonymous_client)

    response = confirm_deletion(anonymous_client, read_last_code())

    assert "Your account is deleted" in response.text
    assert not Account.objects.exists()


def test_an_incorrect_code_deletes_nothing(anonymous_client):
    sign_in(anonymous_client)
    request_deletion(anonymous_client)

    response = confirm_deletion(anonymous_client, make_incorrect_code())

    assert "Check the email and try again." in response.text
    assert Account.objects.exists()


def test_an_address_without_an_account_is_told_after_confirming(anonymous_client):
    request_deletion(anonymous_client)

    assert "nothing to delete" in confirm_deletion(anonymous_client, read_last_code()).text


def test_the_form_is_rate_limited(anonymous_client):
    responses = [request_deletion(anonymous_client) for _ in range(6)]

    assert "too many codes" in responses[-1].text


def test_the_submitted_address_is_escaped(anonymous_client):
    response = confirm_deletion(anonymous_client, "000000", address="<script>")

    assert "<strong>&lt;script&gt;</strong>" in response.text
