"""Fixed-window rate limits in PostgreSQL. DRF's cache throttles are not atomic."""

import ipaddress
import math
from typing import cast

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.digests import digest_rate_limit_key
from accounts.models import RateLimitWindow
from common.errors import ApiError, ErrorCode

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def identify_client(request: HttpRequest) -> str:
    """Return the client's IP address as NUM_PROXIES selects it; for IPv6, its /64 network."""
    identity = str(BaseThrottle().get_ident(cast(Request, request)))
    try:
        address = ipaddress.IPv6Address(identity)
    except ValueError:
        return identity
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


@transaction.atomic
def consume_rate_limit(scope: str, subject: str) -> None:
    """Count one request of `subject` against RATE_LIMITS[scope], or raise `rate_limited`."""
    max_request_count, duration = settings.RATE_LIMITS[scope]
    now = timezone.now()
    window, _ = RateLimitWindow.objects.select_for_update().get_or_create(
        key_digest=digest_rate_limit_key(scope, subject), defaults={"expires_at": now + duration}
    )
    if window.expires_at <= now:
        window.expires_at = now + duration
        window.request_count = 0
    if window.request_count >= max_request_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The {scope} limit of {max_request_count} requests is reached.",
            retry_after_seconds=math.ceil((window.expires_at - now).total_seconds()),
        )
    window.request_count += 1
    window.save()
