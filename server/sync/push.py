"""Applies a batch of versions in one transaction, with a constant number of queries."""

from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from common.errors import ApiError, ErrorCode
from live.notifications import announce_records_changed
from sync.changed_at import reserve_changed_at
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
    """Locks the account, merges versions in memory, then writes them. Needs a transaction."""

    def __init__(self, account_id: UUID, record_ids: list[str]) -> None:
        # Each pushed version yields at most one winner and one loser.
        self.account, self.changed_at_values = reserve_changed_at(account_id, 2 * len(record_ids))
        self.record_count = self.account.record_count
        # Naming every kind lets PostgreSQL look each id up in the record_identity index.
        stored_records = Record.objects.filter(
            account_id=account_id, kind__in=RecordKind.values, record_id__in=record_ids
        )
        self.records = {(record.kind, record.record_id): record for record in stored_records}
        self.winners: dict[tuple[str, str], Record] = {}
        self.losers: dict[str, Record] = {}

    def merge_version(self, pushed: PushedVersion) -> PushResult:
        key = (pushed.record.kind, pushed.record.record_id)
        stored = self.records.get(key)
        if stored is None and self.record_count >= MAX_RECORDS_PER_ACCOUNT:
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
                self.record_count += 1
            else:
                digests = [*stored.replaced_digests, stored.digest]
                pushed.record.replaced_digests = digests[-MAX_REPLACED_DIGESTS:]
            self.records[key] = self.winners[key] = pushed.record
        return PushResult(decision.status)

    def save_changes(self) -> bool:
        """Write the merged versions, and return whether anything changed."""
        if self.record_count != self.account.record_count:
            self.account.record_count = self.record_count
            self.account.save(update_fields=["record_count"])
        return self.save_winners() + self.save_losers() > 0

    def save_winners(self) -> int:
        for record in self.winners.values():
            record.account = self.account
            record.changed_at = next(self.changed_at_values)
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
                changed_at=next(self.changed_at_values),
                **{name: getattr(loser, name) for name in CONTENT_FIELDS},
            )
            for loser in self.losers.values()
            if loser.digest not in saved_digests
        ]
        return len(Conflict.objects.bulk_create(conflicts))


def push_versions(
    account_id: UUID, session_id: UUID, items: list[PushedVersion | ApiError]
) -> list[PushResult]:
    """Return one result for each of `items`, in order. An ApiError item is a rejected record."""
    record_ids = [item.record.record_id for item in items if isinstance(item, PushedVersion)]
    with transaction.atomic():
        batch = PushBatch(account_id, record_ids)
        results = [
            batch.merge_version(item)
            if isinstance(item, PushedVersion)
            else PushResult(PushStatus.REJECTED, error=item)
            for item in items
        ]
        has_changes = batch.save_changes()
        if not has_changes:
            # Undo the reservation, so that a repeated push changes nothing.
            transaction.set_rollback(True)
    if has_changes:
        announce_records_changed(account_id, session_id)
    return results
