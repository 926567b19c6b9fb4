from collections.abc import Container

import requests
from django.conf import settings

from billing.stores.base import InvalidReceiptError, StoreUnavailableError


def send_store_request(
    method: str, url: str, bearer_token: str, invalid_statuses: Container[int]
) -> requests.Response:
    """Return a successful response. `invalid_statuses` are those that refute the purchase.

    Error messages omit `url`, which contains the purchase's identifier.
    """
    try:
        response = requests.request(
            method,
            url,
            headers={"Authorization": f"Bearer {bearer_token}"},
            json={} if method == "POST" else None,
            timeout=settings.EXTERNAL_CALL_TIMEOUT_SECONDS,
            allow_redirects=False,
        )
    except requests.RequestException as error:
        raise StoreUnavailableError(f"The request failed: {type(error).__name__}.") from None
    if response.status_code in invalid_statuses:
        raise InvalidReceiptError(f"The store rejected the purchase: HTTP {response.status_code}.")
    if not 200 <= response.status_code < 300:
        raise StoreUnavailableError(f"The store answered HTTP {response.status_code}.")
    return response
