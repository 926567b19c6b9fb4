import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from billing.models import Plan, Subscription
from billing.stores.base import (
    InvalidReceiptError,
    StoreUnavailableError,
    SubscriptionStatus,
    get_verifier,
)
from billing.subscriptions import compute_next_check, save_status

logger = logging.getLogger(__name__)

RECHECK_BATCH_SIZE = 5_000
RECHECK_RETRY_INTERVAL = timedelta(minutes=15)


@shared_task
def enqueue_due_rechecks() -> None:
    now = timezone.now()
    due = Subscription.objects.filter(next_check_at__lte=now).order_by("next_check_at")
    subscription_ids = list(due.values_list("pk", flat=True)[:RECHECK_BATCH_SIZE])
    # A successful re-check overwrites this date; a failed or lost one is retried when it passes.
    due.filter(pk__in=subscription_ids).update(next_check_at=now + RECHECK_RETRY_INTERVAL)
    for subscription_id in subscription_ids:
        recheck_subscription.delay(subscription_id)


@shared_task
def recheck_subscription(subscription_id: int) -> None:
    subscription = Subscription.objects.get(pk=subscription_id)
    verifier = get_verifier(subscription.platform)
    fetched_at = timezone.now()
    try:
        status = verifier.fetch_status(subscription.store_id, subscription.is_sandbox)
    except StoreUnavailableError as error:
        logger.warning("Re-checking subscription %s failed: %s", subscription_id, error)
        if compute_next_check(subscription, fetched_at) is None:
            Subscription.objects.filter(pk=subscription_id).update(next_check_at=None)
        return
    except InvalidReceiptError as error:
        logger.warning("The store no longer recognizes subscription %s: %s", subscription_id, error)
        status = SubscriptionStatus(
            store_id=subscription.store_id,
            plan=Plan(subscription.plan),
            is_granted=False,
            expires_at=subscription.expires_at,
            is_sandbox=subscription.is_sandbox,
        )

    if save_status(subscription.platform, status, fetched_at).needs_acknowledgement:
        acknowledge_subscription.delay(subscription_id)


@shared_task
def enqueue_pending_acknowledgements() -> None:
    """Google Play refunds a purchase that stays unacknowledged for three days."""
    pending = Subscription.objects.filter(needs_acknowledgement=True)
    for subscription_id in pending.values_list("pk", flat=True):
        acknowledge_subscription.delay(subscription_id)


@shared_task(autoretry_for=(StoreUnavailableError,), retry_backoff=10, max_retries=6)
def acknowledge_subscription(subscription_id: int) -> None:
    pending = Subscription.objects.filter(pk=subscription_id, needs_acknowledgement=True)
    subscription = pending.first()
    if subscription is None:
        return
    verifier = get_verifier(subscription.platform)
    try:
        verifier.acknowledge_purchase(subscription.store_id, Plan(subscription.plan))
    except InvalidReceiptError as error:
        # The next re-check sets the flag again if the store still awaits an acknowledgement.
        logger.warning("Acknowledging subscription %s was refused: %s", subscription_id, error)
    pending.update(needs_acknowledgement=False)
