"""Reads one page of an account's changes, with a constant number of queries."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from accounts.models import Account
from sync.limits import CONFLICT_RETENTION, MAX_PAGE_BYTES, MAX_PAGE_ENTRIES
from sync.models import Conflict, Record


@dataclass(frozen=True)
class Page:
    records: list[Record]
    conflicts: list[Conflict]
    next_since: datetime
    has_more: bool


def build_range_filter(account_id: UUID, since: datetime, until: datetime) -> Q:
    return Q(account_id=account_id, changed_at__gt=since, changed_at__lte=until)


def find_page_end(account_id: UUID, since: datetime, until: datetime) -> datetime:
    """Return the last changed_at that fits a page, or `until` if the whole range fits."""
    in_range = build_range_filter(account_id, since, until)
    entries: list[tuple[datetime, int]] = []
    for model in (Record, Conflict):
        sizes = model.objects.filter(in_range).values_list("changed_at", "data_bytes")
        entries += sizes.order_by("changed_at")[: MAX_PAGE_ENTRIES + 1]

    page_end, page_bytes = since, 0
    for entry_count, (changed_at, data_bytes) in enumerate(sorted(entries), start=1):
        page_bytes += data_bytes
        if entry_count > MAX_PAGE_ENTRIES or page_bytes > MAX_PAGE_BYTES:
            return page_end
        page_end = changed_at
    return until


def pull_page(account: Account, since: datetime) -> Page:
    """Return the changes after `since`, oldest first.

    Every change up to `account.last_changed_at` was committed before the account was loaded.
    Reading no further keeps the queries below consistent although each has its own snapshot.
    """
    until = account.last_changed_at
    if until is None or since >= until:
        return Page(records=[], conflicts=[], next_since=since, has_more=False)

    page_end = find_page_end(account.pk, since, until)
    in_page = build_range_filter(account.pk, since, page_end)
    conflicts = Conflict.objects.filter(in_page, changed_at__gt=timezone.now() - CONFLICT_RETENTION)
    return Page(
        records=list(Record.objects.filter(in_page).order_by("changed_at")),
        conflicts=list(conflicts.order_by("changed_at")),
        next_since=page_end,
        has_more=page_end < until,
    )
