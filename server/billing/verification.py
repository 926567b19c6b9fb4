import logging
from uuid import UUID

from django.utils import timezone
from kombu.exceptions import OperationalError as BrokerError

from billing.entitlements import (
    Entitlement,
    get_account_entitlement,
    get_subscription_entitlement,
)
from billing.stores.base import InvalidReceiptError, StoreUnavailableError, get_verifier
from billing.subscriptions import save_status
from billing.tasks import acknowledge_subscription
from common.deadline import call_with_deadline
from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def enqueue_acknowledgement(subscription_id: int) -> None:
    try:
        acknowledge_subscription.delay(subscription_id)
    except BrokerError as error:
        # The row keeps needs_acknowledgement, so enqueue_pending_acknowledgements finds it.
        logger.warning("Enqueueing acknowledgement %s failed: %s", subscription_id, error)


def verify_receipt(platform: str, receipt: str, account_id: UUID | None) -> Entitlement:
    """Return the account's entitlement or, without `account_id`, the receipt's own."""
    verifier = get_verifier(platform)
    fetched_at = timezone.now()
    try:
        status = call_with_deadline(lambda: verifier.verify_receipt(receipt))
    except InvalidReceiptError as error:
        raise ApiError(ErrorCode.RECEIPT_INVALID, str(error)) from error
    except (StoreUnavailableError, TimeoutError) as error:
        logger.error("Verifying a receipt for platform %s failed: %r", platform, error)
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, "The store is unavailable.") from error

    subscription = save_status(platform, status, fetched_at, account_id)
    if subscription.needs_acknowledgement:
        enqueue_acknowledgement(subscription.pk)
    if account_id:
        return get_account_entitlement(account_id)
    return get_subscription_entitlement(subscription.pk)
