"""Applies a batch of versions in one transaction, with a constant number of queries."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.locking import lock_account
from accounts.models import Account
from common.errors import ApiError, ErrorCode
from live.notifications import announce_records_changed
from sync.limits import MAX_RECORDS_PER_ACCOUNT
from sync.merge import PushStatus, decide_merge
from sync.models import Conflict, Record, RecordKind
from sync.versions import PushedVersion

MAX_REPLACED_DIGESTS = 16
IDENTITY_FIELDS = ["account", "kind", "record_id"]
CONTENT_FIELDS = ["updated_at", "deleted", "schema_version", "data", "data_bytes", "digest"]


@dataclass(frozen=True)
class PushResult:
    status: PushStatus
    record: Record | None = None
    error: ApiError | None = None


class PushBatch:
    """Merges versions in memory, then writes them. `account` must be locked.

    The lock is held until commit, so an account's changed_at values become visible in increasing
    order and a reader's cursor never passes a change that is still uncommitted.
    """

    def __init__(self, account: Account, record_ids: list[str]) -> None:
        self.account = account
        stored_records = Record.objects.filter(
            account=account, kind__in=RecordKind.values, record_id__in=record_ids
        )
        self.records = {(record.kind, record.record_id): record for record in stored_records}
        self.winners: dict[tuple[str, str], Record] = {}
        self.losers: dict[str, Record] = {}

    def merge_version(self, pushed: PushedVersion) -> PushResult:
        key = (pushed.record.kind, pushed.record.record_id)
        stored = self.records.get(key)
        if stored is None and self.account.record_count >= MAX_RECORDS_PER_ACCOUNT:
            message = f"The account has reached its limit of {MAX_RECORDS_PER_ACCOUNT} records."
            error = ApiError(ErrorCode.RECORD_LIMIT_REACHED, message)
            return PushResult(PushStatus.REJECTED, error=error)

        decision = decide_merge(pushed, stored)
        if decision.loser:
            self.losers[decision.loser.digest] = decision.loser
        if decision.status == PushStatus.SUPERSEDED:
            return PushResult(decision.status, record=stored)
        if decision.status == PushStatus.APPLIED:
            if stored is None:
                self.account.record_count += 1
            else:
                digests = [*stored.replaced_digests, stored.digest]
                pushed.record.replaced_digests = digests[-MAX_REPLACED_DIGESTS:]
            self.records[key] = self.winners[key] = pushed.record
        return PushResult(decision.status)

    def save_changes(self) -> bool:
        """Write the merged versions, and return whether anything changed."""
        saved_count = self.save_winners() + self.save_losers()
        if saved_count:
            self.account.save(update_fields=["last_changed_at", "record_count"])
        return saved_count > 0

    def save_winners(self) -> int:
        for record in self.winners.values():
            record.account = self.account
            record.changed_at = self.allocate_changed_at()
        Record.objects.bulk_create(
            self.winners.values(),
            update_conflicts=True,
            unique_fields=IDENTITY_FIELDS,
            update_fields=[*CONTENT_FIELDS, "changed_at", "replaced_digests"],
        )
        return len(self.winners)

    def save_losers(self) -> int:
        if not self.losers:
            return 0
        saved_conflicts = Conflict.objects.filter(account=self.account, digest__in=self.losers)
        saved_digests = set(saved_conflicts.values_list("digest", flat=True))
        conflicts = [
            Conflict(
                account=self.account,
                kind=loser.kind,
                record_id=loser.record_id,
                changed_at=self.allocate_changed_at(),
                **{name: getattr(loser, name) for name in CONTENT_FIELDS},
            )
            for loser in self.losers.values()
            if loser.digest not in saved_digests
        ]
        return len(Conflict.objects.bulk_create(conflicts))

    def allocate_changed_at(self) -> datetime:
        """Return a value above every earlier one, even if this host's clock is behind."""
        changed_at = timezone.now()
        if self.account.last_changed_at:
            changed_at = max(changed_at, self.account.last_changed_at + timedelta(microseconds=1))
        self.account.last_changed_at = changed_at
        return changed_at


def push_versions(
    account_id: UUID, session_id: UUID, items: list[PushedVersion | ApiError]
) -> list[PushResult]:
    """Return one result for each of `items`, in order. An ApiError item is a rejected record."""
    record_ids = [item.record.record_id for item in items if isinstance(item, PushedVersion)]
    with transaction.atomic():
        batch = PushBatch(lock_account(account_id), record_ids)
        results = [
            batch.merge_version(item)
            if isinstance(item, PushedVersion)
            else PushResult(PushStatus.REJECTED, error=item)
            for item in items
        ]
        has_changes = batch.save_changes()
    if has_changes:
        announce_records_changed(account_id, session_id)
    return results
