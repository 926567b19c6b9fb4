"""Decides between a pushed version and the stored one. No I/O."""

from dataclasses import dataclass

from django.db.models import TextChoices

from sync.models import Record, RecordKind
from sync.versions import PushedVersion

RECOVERABLE_KINDS = {RecordKind.CHARACTER, RecordKind.HOMEBREW}


class PushStatus(TextChoices):
    APPLIED = "applied"
    UNCHANGED = "unchanged"
    SUPERSEDED = "superseded"
    REJECTED = "rejected"


@dataclass(frozen=True)
class MergeDecision:
    status: PushStatus
    # The version to keep as a Conflict.
    loser: Record | None = None


def select_recoverable(loser: Record, winner: Record) -> Record | None:
    """Return `loser` if it holds content that a user could want back."""
    has_own_content = not loser.deleted and (winner.deleted or loser.data != winner.data)
    return loser if has_own_content and loser.kind in RECOVERABLE_KINDS else None


def decide_merge(pushed: PushedVersion, stored: Record | None) -> MergeDecision:
    incoming = pushed.record
    if stored is None:
        return MergeDecision(PushStatus.APPLIED)
    if incoming.digest == stored.digest:
        return MergeDecision(PushStatus.UNCHANGED)
    if incoming.digest in stored.replaced_digests:
        return MergeDecision(PushStatus.SUPERSEDED)
    if incoming.updated_at <= stored.updated_at:
        return MergeDecision(PushStatus.SUPERSEDED, select_recoverable(incoming, stored))
    if pushed.base_updated_at != stored.updated_at:
        return MergeDecision(PushStatus.APPLIED, select_recoverable(stored, incoming))
    return MergeDecision(PushStatus.APPLIED)
