"""Keyed digests, so that the database holds no email address, IP address or code."""

import hmac

from django.conf import settings
from django.utils.crypto import salted_hmac


def digest_address(address: str) -> str:
    """Use ACCOUNT_HMAC_KEY, so that rotating SECRET_KEY does not orphan the accounts."""
    normalized_address = address.strip().lower()
    return hmac.digest(
        settings.ACCOUNT_HMAC_KEY.encode(), normalized_address.encode(), "sha256"
    ).hex()


def digest_code(address_digest: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{address_digest}:{code}", algorithm="sha256").hexdigest()


def digest_rate_limit_key(scope: str, subject: str) -> str:
    return salted_hmac("rate-limit", f"{scope}:{subject}", algorithm="sha256").hexdigest()
