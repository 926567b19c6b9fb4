"""Derives what a user may do from the stored subscriptions. Never calls a store."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from billing.models import Plan, Subscription


@dataclass(frozen=True)
class Entitlement:
    plan: str
    expires_at: datetime | None
    last_verified_at: datetime


def select_active_subscriptions() -> QuerySet[Subscription]:
    return Subscription.objects.filter(
        is_granted=True, is_retired=False, expires_at__gt=timezone.now()
    )


def build_entitlement(subscription: Subscription | None) -> Entitlement:
    if subscription is None or subscription.last_verified_at is None:
        return Entitlement(Plan.NONE, expires_at=None, last_verified_at=timezone.now())
    return Entitlement(subscription.plan, subscription.expires_at, subscription.last_verified_at)


def get_subscription_entitlement(subscription_id: int) -> Entitlement:
    return build_entitlement(select_active_subscriptions().filter(pk=subscription_id).first())


def get_account_entitlement(account_id: UUID) -> Entitlement:
    subscriptions = select_active_subscriptions().filter(account_id=account_id)
    return build_entitlement(subscriptions.order_by("-expires_at").first())
