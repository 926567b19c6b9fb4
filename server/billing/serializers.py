from typing import Any

from rest_framework import serializers

from billing.entitlements import Entitlement
from billing.models import Plan, Platform
from common.serializers import MillisecondDateTimeField, StringChoiceField

MAX_RECEIPT_LENGTH = 20_000


class ReceiptSerializer(serializers.Serializer[Any]):
    platform = StringChoiceField(Platform.choices)
    receipt = serializers.CharField(
        max_length=MAX_RECEIPT_LENGTH,
        help_text="StoreKit 2's signed transaction (JWS), or Google Play's purchase token.",
    )


class EntitlementSerializer(serializers.Serializer[Entitlement]):
    plan = serializers.ChoiceField(Plan.choices)
    expiresAt = MillisecondDateTimeField(
        source="expires_at", allow_null=True, help_text="Null when `plan` is `none`."
    )
    lastVerifiedAt = MillisecondDateTimeField(source="last_verified_at")
