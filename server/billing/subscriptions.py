"""Stores what a store reported about a subscription."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction

from accounts.locking import lock_account
from billing.entitlements import get_account_entitlement
from billing.models import Subscription
from billing.stores.base import SubscriptionStatus

REGULAR_CHECK_INTERVAL = timedelta(days=1)
RECENT_LAPSE_CHECK_INTERVAL = timedelta(hours=1)
# Both stores retry a failed payment for up to 60 days.
RECOVERY_PERIOD = timedelta(days=60)


def compute_next_check(subscription: Subscription, now: datetime) -> datetime | None:
    """Check daily for a refund, at expiry for the renewal, and after a lapse for a recovery."""
    if subscription.is_retired:
        return None
    expires_at = subscription.expires_at or subscription.created_at
    if expires_at > now:
        return min(expires_at, now + REGULAR_CHECK_INTERVAL)
    if now - expires_at < REGULAR_CHECK_INTERVAL:
        return now + RECENT_LAPSE_CHECK_INTERVAL
    if now - expires_at < RECOVERY_PERIOD:
        return now + REGULAR_CHECK_INTERVAL
    return None


def lock_subscription(platform: str, store_id: str, is_sandbox: bool) -> Subscription:
    subscription, _ = Subscription.objects.select_for_update().get_or_create(
        platform=platform, store_id=store_id, is_sandbox=is_sandbox
    )
    return subscription


def refresh_accounts(account_ids: set[UUID | None]) -> None:
    """Recompute Account.subscribed_until, in the transaction that changed the subscriptions.

    Subscriptions are always locked before accounts, and accounts in id order, to avoid deadlocks.
    """
    for account_id in sorted(filter(None, account_ids)):
        account = lock_account(account_id)
        account.subscribed_until = get_account_entitlement(account_id).expires_at
        account.save(update_fields=["subscribed_until"])


def retire_subscription(platform: str, store_id: str, is_sandbox: bool) -> UUID | None:
    """Retire `store_id`, even if it is unknown so far, and return the account that held it."""
    subscription = lock_subscription(platform, store_id, is_sandbox)
    account_id = subscription.account_id
    subscription.account = None
    subscription.is_retired = True
    subscription.needs_acknowledgement = False
    subscription.next_check_at = None
    subscription.save()
    return account_id


@transaction.atomic
def save_status(
    platform: str, status: SubscriptionStatus, fetched_at: datetime, account_id: UUID | None = None
) -> Subscription:
    """Store `status`. With `account_id`, also move the subscription to that account.

    `fetched_at` is when the store call began, so that a slow reply cannot overwrite a newer one.
    """
    subscription = lock_subscription(platform, status.store_id, status.is_sandbox)
    previous_account_id = subscription.account_id
    replaced_account_id = None
    if status.replaced_store_id:
        replaced_account_id = retire_subscription(
            platform, status.replaced_store_id, status.is_sandbox
        )
    subscription.account_id = account_id or previous_account_id or replaced_account_id

    if subscription.last_verified_at is None or fetched_at >= subscription.last_verified_at:
        subscription.plan = status.plan
        subscription.is_granted = status.is_granted
        subscription.expires_at = status.expires_at
        subscription.needs_acknowledgement = status.needs_acknowledgement
        subscription.last_verified_at = fetched_at
        subscription.next_check_at = compute_next_check(subscription, fetched_at)
    subscription.save()
    refresh_accounts({account_id, previous_account_id, replaced_account_id})
    return subscription
