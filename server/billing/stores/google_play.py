"""Verifies purchase tokens with the Google Play Developer API."""

import re
from datetime import datetime
from functools import partial
from typing import Any

from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from billing.models import Plan
from billing.stores.base import (
    APPLICATION_ID,
    PLAN_BY_PRODUCT_ID,
    PRODUCT_ID_BY_PLAN,
    InvalidReceiptError,
    StoreUnavailableError,
    StoreVerifier,
    SubscriptionStatus,
)
from billing.stores.transport import send_store_request
from common.serializers import EPOCH

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes a path segment, so it may hold no separator and may not be "." or "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9._-]{0,1999}")
# 400: malformed, or another app's. 404: unknown. 410: expired too long ago to query.
INVALID_TOKEN_STATUSES = (400, 404, 410)

GRANTED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
UNPAID_STATES = {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}


def parse_expiry(line_item: dict[str, Any]) -> datetime | None:
    return datetime.fromisoformat(line_item["expiryTime"]) if "expiryTime" in line_item else None


def select_line_item(purchase: dict[str, Any]) -> dict[str, Any]:
    """Return our item that expires last. A deferred plan change adds one with no expiryTime."""
    line_items: list[dict[str, Any]] = [
        item for item in purchase["lineItems"] if item["productId"] in PLAN_BY_PRODUCT_ID
    ]
    if not line_items:
        raise InvalidReceiptError("No line item is a Castquill subscription.")
    return max(line_items, key=lambda item: parse_expiry(item) or EPOCH)


def parse_purchase(purchase_token: str, purchase: dict[str, Any]) -> SubscriptionStatus:
    line_item = select_line_item(purchase)
    state = purchase["subscriptionState"]
    is_granted = state in GRANTED_STATES
    is_unacknowledged = purchase.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_PENDING"
    return SubscriptionStatus(
        store_id=purchase_token,
        plan=PLAN_BY_PRODUCT_ID[line_item["productId"]],
        is_granted=is_granted,
        expires_at=parse_expiry(line_item),
        needs_acknowledgement=is_granted and is_unacknowledged,
        replaced_store_id=None if state in UNPAID_STATES else purchase.get("linkedPurchaseToken"),
    )


class GooglePlayVerifier(StoreVerifier):
    def __init__(
        self,
        service_account_info: dict[str, str],
        api_url: str = "https://androidpublisher.googleapis.com",
    ) -> None:
        self.credentials = Credentials.from_service_account_info(  # type: ignore[no-untyped-call]
            service_account_info, scopes=[OAUTH_SCOPE]
        )
        self.purchases_url = (
            f"{api_url}/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
        )

    def verify_receipt(self, receipt: str) -> SubscriptionStatus:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a purchase token.")
        return self.fetch_status(receipt, is_sandbox=False)

    def fetch_status(self, store_id: str, is_sandbox: bool) -> SubscriptionStatus:
        url = f"{self.purchases_url}/subscriptionsv2/tokens/{store_id}"
        response = send_store_request("GET", url, self.get_access_token(), INVALID_TOKEN_STATUSES)
        try:
            return parse_purchase(store_id, response.json())
        except (KeyError, TypeError, ValueError) as error:
            raise StoreUnavailableError(f"The purchase is unusable: {error!r}.") from error

    def acknowledge_purchase(self, store_id: str, plan: Plan) -> None:
        product_id = PRODUCT_ID_BY_PLAN[plan]
        url = f"{self.purchases_url}/subscriptions/{product_id}/tokens/{store_id}:acknowledge"
        send_store_request("POST", url, self.get_access_token(), INVALID_TOKEN_STATUSES)

    def get_access_token(self) -> str:
        if not self.credentials.valid:
            send_request = partial(Request(), timeout=settings.EXTERNAL_CALL_TIMEOUT_SECONDS)
            try:
                self.credentials.refresh(send_request)
            except GoogleAuthError as error:
                raise StoreUnavailableError(f"The OAuth exchange failed: {error}") from error
        return str(self.credentials.token)
