from uuid import UUID

from django.db import transaction

from accounts.locking import lock_account
from accounts.models import SignInCode
from billing.models import Subscription
from live.notifications import announce_account_deleted
from portraits.services import purge_portraits


def delete_account(account_id: UUID) -> None:
    """Delete the account with its sessions, records and portraits, and detach its subscriptions."""
    with transaction.atomic():
        # Billing locks subscriptions before their account; the same order avoids a deadlock.
        Subscription.objects.filter(account_id=account_id).update(account=None)
        account = lock_account(account_id)
        portraits = list(account.portraits.all())
        SignInCode.objects.filter(pk=account.address_digest).delete()
        account.delete()
    announce_account_deleted(account_id)
    purge_portraits(portraits)
