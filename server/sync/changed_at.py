"""Assigns the changed_at values that pull cursors depend on."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import cast
from uuid import UUID

from django.utils import timezone

from accounts.locking import DeletedAccountError
from accounts.models import Account

RESOLUTION = timedelta(microseconds=1)

# One statement instead of SELECT FOR UPDATE and a later UPDATE; the ORM has no UPDATE RETURNING.
# GREATEST keeps the values increasing when this host's clock is behind another's.
RESERVE_RANGE = """
    UPDATE accounts_account SET last_changed_at = GREATEST(last_changed_at, %s) + %s
    WHERE id = %s RETURNING id, last_changed_at, record_count
"""


def reserve_changed_at(account_id: UUID, value_count: int) -> tuple[Account, Iterator[datetime]]:
    """Lock the account, and return it with `value_count` values above all of its earlier ones.

    The lock is held until the transaction ends, so an account's values become visible in
    increasing order and a reader's cursor never passes a change that is still uncommitted.
    """
    parameters = [timezone.now(), value_count * RESOLUTION, account_id]
    account = next(iter(Account.objects.raw(RESERVE_RANGE, parameters)), None)
    if account is None:
        raise DeletedAccountError
    last_value = cast(datetime, account.last_changed_at)
    return account, (last_value - offset * RESOLUTION for offset in reversed(range(value_count)))
