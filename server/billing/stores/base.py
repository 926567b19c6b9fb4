"""The interface that every store implements."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string

from billing.models import Plan

APPLICATION_ID = "app.castquill"
PLAN_BY_PRODUCT_ID = {"castquill.monthly": Plan.MONTHLY, "castquill.yearly": Plan.YEARLY}
PRODUCT_ID_BY_PLAN = {plan: product_id for product_id, plan in PLAN_BY_PRODUCT_ID.items()}


class InvalidReceiptError(Exception):
    """The receipt is not a genuine purchase of one of our products."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer, which says nothing about the purchase."""


@dataclass(frozen=True)
class SubscriptionStatus:
    store_id: str
    plan: Plan
    is_granted: bool
    expires_at: datetime | None
    is_sandbox: bool = False
    needs_acknowledgement: bool = False
    replaced_store_id: str | None = None


class StoreVerifier(ABC):
    """Each method may raise InvalidReceiptError or StoreUnavailableError."""

    @abstractmethod
    def verify_receipt(self, receipt: str) -> SubscriptionStatus:
        """Return the current status of the subscription that a device's `receipt` proves."""

    @abstractmethod
    def fetch_status(self, store_id: str, is_sandbox: bool) -> SubscriptionStatus:
        """Return the current status of a subscription that was verified before."""

    def acknowledge_purchase(self, store_id: str, plan: Plan) -> None:  # noqa: B027
        """Confirm delivery. Only a store that reports `needs_acknowledgement` overrides this."""


@cache
def get_verifier(platform: str) -> StoreVerifier:
    backend: dict[str, Any] = settings.STORE_VERIFIERS[platform]
    verifier: StoreVerifier = import_string(backend["BACKEND"])(**backend.get("OPTIONS", {}))
    return verifier
