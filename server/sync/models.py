from datetime import datetime

from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import Account
from sync.limits import CONFLICT_RETENTION, MAX_RECORD_ID_LENGTH


class RecordKind(models.TextChoices):
    CHARACTER = "character"
    PLAY_STATE = "playState"
    FAVORITE = "favorite"
    HOMEBREW = "homebrew"


class StoredVersion(models.Model):
    """One version of a client's record."""

    # The subclasses' composite indexes start with this column, so it needs none of its own.
    account = models.ForeignKey(Account, on_delete=models.CASCADE, db_index=False)
    kind = models.CharField(max_length=16, choices=RecordKind.choices)
    record_id = models.CharField(max_length=MAX_RECORD_ID_LENGTH)
    # Client-assigned. Decides conflicts and nothing else.
    updated_at = models.DateTimeField()
    deleted = models.BooleanField()
    schema_version = models.PositiveIntegerField()
    data = models.JSONField()
    data_bytes = models.PositiveIntegerField()
    digest = models.CharField(max_length=32)
    # Server-assigned, strictly increasing within an account. Pull filters and orders on it.
    changed_at = models.DateTimeField()

    class Meta:
        abstract = True


class Record(StoredVersion):
    """The winning version of a record."""

    # The most recent versions that this one replaced, to recognize a late repeat of their push.
    replaced_digests = ArrayField(models.CharField(max_length=32), default=list)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "kind", "record_id"], name="record_identity")
        ]
        indexes = [models.Index(fields=["account", "changed_at"], name="record_changes")]


class Conflict(StoredVersion):
    """The losing version of a concurrent edit."""

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "digest"], name="conflict_identity")
        ]
        indexes = [
            models.Index(fields=["account", "changed_at"], name="conflict_changes"),
            models.Index(fields=["changed_at"], name="conflict_expiry"),
        ]

    @property
    def expires_at(self) -> datetime:
        return self.changed_at + CONFLICT_RETENTION
