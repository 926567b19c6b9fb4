"""Issues and redeems sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from django.db.models import F
from django.utils import timezone

from accounts.digests import digest_address, digest_code
from accounts.mail import send_code_email
from accounts.models import SignInCode
from accounts.rate_limits import consume_rate_limit
from common.errors import ApiError, ErrorCode

CODE_LENGTH = 6
CODE_PATTERN = rf"^[0-9]{{{CODE_LENGTH}}}$"
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_ADDRESS_LENGTH = 254


def issue_code(address: str, client_identity: str) -> None:
    """Replace the live code of `address` and email the new one."""
    address_digest = digest_address(address)
    consume_rate_limit("code-per-client", client_identity)
    consume_rate_limit("code-per-address-hourly", address_digest)
    consume_rate_limit("code-per-address-daily", address_digest)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    SignInCode.objects.update_or_create(
        address_digest=address_digest,
        defaults={
            "code_digest": digest_code(address_digest, code),
            "expires_at": timezone.now() + CODE_LIFETIME,
            "attempt_count": 0,
        },
    )
    send_code_email(address, code, CODE_LIFETIME)


def redeem_code(address: str, code: str) -> str:
    """Consume the live code of `address` and return the address digest.

    Must run outside a transaction: a rollback would undo the count of a failed attempt.
    """
    address_digest = digest_address(address)
    expired_error = ApiError(ErrorCode.CODE_EXPIRED, "The address has no live code.")
    live_codes = SignInCode.objects.filter(pk=address_digest, expires_at__gt=timezone.now())
    live_code = live_codes.first()
    if live_code is None:
        raise expired_error

    # The digest filter keeps this attempt from applying to a code issued in the meantime.
    same_code = live_codes.filter(code_digest=live_code.code_digest)
    is_counted = same_code.filter(attempt_count__lt=MAX_ATTEMPT_COUNT).update(
        attempt_count=F("attempt_count") + 1
    )
    if not is_counted:
        raise ApiError(ErrorCode.CODE_EXHAUSTED, f"All {MAX_ATTEMPT_COUNT} attempts are used.")

    if not hmac.compare_digest(live_code.code_digest, digest_code(address_digest, code)):
        raise ApiError(
            ErrorCode.CODE_INCORRECT,
            "The code does not match.",
            attempts_remaining=MAX_ATTEMPT_COUNT - live_code.attempt_count - 1,
        )

    deleted_count, _ = same_code.delete()
    if not deleted_count:
        raise expired_error
    return address_digest
