import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from common.deadline import call_with_deadline
from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def send_code_email(address: str, code: str, lifetime: timedelta) -> None:
    context = {"code": code, "lifetime_minutes": lifetime // timedelta(minutes=1)}
    message = EmailMultiAlternatives(
        subject=f"{code} is your Castquill code",
        body=render_to_string("accounts/code_email.txt", context),
        to=[address],
    )
    message.attach_alternative(render_to_string("accounts/code_email.html", context), "text/html")
    try:
        call_with_deadline(message.send)
    except (SMTPRecipientsRefused, ValueError):
        raise ApiError(
            ErrorCode.INVALID_REQUEST,
            "Invalid fields: email.",
            field_errors={"email": ["Mail cannot be delivered to this address."]},
        ) from None
    except OSError as error:
        # An SMTP error's text can quote the address, so only its type is logged.
        logger.error("Sending a sign-in code failed: %s", type(error).__name__)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The SMTP server is unavailable.") from None
