import email
import email.policy
import re

import pytest
from aiosmtpd.controller import Controller

from tests.support.api import ADDRESS, get_error, request_code, verify_code
from tests.support.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        return self.data_reply


@pytest.fixture(autouse=True)
def smtp_backend(settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"


@pytest.fixture
def smtp_server(settings):
    settings.EMAIL_PORT = find_free_port()
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=settings.EMAIL_PORT)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_part_of_the_email_holds_the_code(anonymous_client, smtp_server, subtype):
    request_code(anonymous_client)

    [message] = smtp_server.messages
    code = re.search(r"(?<!#)\b\d{6}\b", message.get_body([subtype]).get_content()).group()

    assert message["To"] == ADDRESS
    assert verify_code(anonymous_client, code).status_code == 200


def test_a_refused_recipient_is_a_field_error(anonymous_client, smtp_server):
    smtp_server.recipient_reply = "550 No such user"

    assert list(request_code(anonymous_client).json()["fieldErrors"]) == ["email"]


def test_a_delivery_failure_does_not_log_the_address(anonymous_client, smtp_server, caplog):
    smtp_server.data_reply = f"451 Cannot deliver to {ADDRESS}"

    request_code(anonymous_client)

    assert "SMTPDataError" in caplog.text
    assert ADDRESS not in caplog.text


@pytest.mark.parametrize("port_fixture", ["refusing_port", "unresponsive_port"])
def test_an_smtp_outage_is_a_503(anonymous_client, settings, request, port_fixture):
    settings.EMAIL_PORT = request.getfixturevalue(port_fixture)
    settings.EXTERNAL_CALL_TIMEOUT_SECONDS = 0.2

    assert get_error(request_code(anonymous_client)) == (503, "mail_unavailable")
