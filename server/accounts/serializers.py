from typing import Any

from rest_framework import serializers

from accounts.codes import CODE_PATTERN, MAX_ADDRESS_LENGTH
from billing.serializers import EntitlementSerializer


class CodeRequestSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=MAX_ADDRESS_LENGTH)


class SignInRequestSerializer(CodeRequestSerializer):
    code = serializers.RegexField(CODE_PATTERN)


class SignInResponseSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(help_text="Bearer token. It lapses after 180 days without use.")
    accountId = serializers.UUIDField(
        source="account_id", help_text="Opaque, and stable until the account is deleted."
    )
    entitlement = EntitlementSerializer()
