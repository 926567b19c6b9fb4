import uuid

from django.db import models
from django.utils import timezone

from accounts.models import Account


class Portrait(models.Model):
    """One stored file.

    A row without an account is detached: its upload is unfinished, or it awaits deletion. The row
    outlives its file, so a storage outage cannot leave a file that nothing refers to.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(
        Account, null=True, on_delete=models.SET_NULL, related_name="portraits", db_index=False
    )
    # The id that the client chose, unique only within its account.
    portrait_id = models.UUIDField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "portrait_id"], name="portrait_identity")
        ]

    @property
    def file_name(self) -> str:
        return f"{self.id}.jpg"
