from django.db import models
from django.utils import timezone

from accounts.models import Account


class Plan(models.TextChoices):
    NONE = "none"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Platform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Subscription(models.Model):
    """A store subscription as last verified. It exists without an account until one claims it."""

    platform = models.CharField(max_length=8, choices=Platform.choices)
    # The App Store's originalTransactionId, or Google Play's purchase token.
    store_id = models.TextField()
    is_sandbox = models.BooleanField(default=False)
    account = models.ForeignKey(
        Account, null=True, on_delete=models.SET_NULL, related_name="subscriptions"
    )
    plan = models.CharField(max_length=8, choices=Plan.choices, default=Plan.NONE)
    # Whether the store grants access until expires_at.
    is_granted = models.BooleanField(default=False)
    expires_at = models.DateTimeField(null=True)
    # Replaced by a later Google Play purchase; never grants access again.
    is_retired = models.BooleanField(default=False)
    needs_acknowledgement = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    last_verified_at = models.DateTimeField(null=True)
    next_check_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["platform", "is_sandbox", "store_id"], name="subscription_identity"
            )
        ]
        indexes = [
            models.Index(
                fields=["id"],
                condition=models.Q(needs_acknowledgement=True),
                name="subscription_unacknowledged",
            )
        ]
