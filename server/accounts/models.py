import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone


class Account(AbstractBaseUser):
    """A user, known only by the HMAC of an email address."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    address_digest = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(default=timezone.now)

    # The latest expiry among the granted subscriptions, kept by billing.subscriptions, so that
    # authorizing a sync request needs no query of its own.
    subscribed_until = models.DateTimeField(null=True)

    # Sync counters. They change only under this row's lock; see sync.changed_at.
    last_changed_at = models.DateTimeField(null=True)
    record_count = models.PositiveIntegerField(default=0)

    password = None  # type: ignore[assignment]
    last_login = None

    USERNAME_FIELD = "address_digest"

    @property
    def is_subscribed(self) -> bool:
        return self.subscribed_until is not None and self.subscribed_until > timezone.now()


class DeviceSession(models.Model):
    """One issued token. `id` is the token's jti claim; deleting the row revokes the token."""

    id = models.UUIDField(primary_key=True)
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="sessions")
    last_used_at = models.DateTimeField(default=timezone.now, db_index=True)


class SignInCode(models.Model):
    """The one live code of an address."""

    address_digest = models.CharField(max_length=64, primary_key=True)
    code_digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField(db_index=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)


class RateLimitWindow(models.Model):
    """The requests counted for one scope and subject since the window opened."""

    key_digest = models.CharField(max_length=64, primary_key=True)
    expires_at = models.DateTimeField(db_index=True)
    request_count = models.PositiveIntegerField(default=0)
