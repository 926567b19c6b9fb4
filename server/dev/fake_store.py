import re
from datetime import timedelta

from billing.models import Plan
from billing.stores.base import (
    InvalidReceiptError,
    StoreUnavailableError,
    StoreVerifier,
    SubscriptionStatus,
)
from common.serializers import EPOCH

RECEIPT_FORMAT = "dev:<monthly|yearly>:<subscriptionId>:<expiresAt in epoch ms>"
RECEIPT_PATTERN = re.compile(r"dev:(monthly|yearly):([^:]{1,200}):([0-9]{1,14})")


class FakeStoreVerifier(StoreVerifier):
    """Believes any receipt in RECEIPT_FORMAT. A past expiry simulates a lapse."""

    def verify_receipt(self, receipt: str) -> SubscriptionStatus:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError(f"Expected {RECEIPT_FORMAT}.")
        plan, subscription_id, expiry_milliseconds = match.groups()
        return SubscriptionStatus(
            store_id=subscription_id,
            plan=Plan(plan),
            is_granted=True,
            expires_at=EPOCH + timedelta(milliseconds=int(expiry_milliseconds)),
        )

    def fetch_status(self, store_id: str, is_sandbox: bool) -> SubscriptionStatus:
        raise StoreUnavailableError("The fake store keeps no state to re-check.")
