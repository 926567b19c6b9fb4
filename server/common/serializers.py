from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from common.errors import ApiError, ErrorCode

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


class StringChoiceField(serializers.ChoiceField):
    """A ChoiceField that neither coerces its input nor echoes it in the error message."""

    def to_internal_value(self, data: Any) -> Any:
        if not isinstance(data, str) or data not in self.choices:
            raise serializers.ValidationError(f"Expected one of: {', '.join(self.choices)}.")
        return data


class MillisecondDateTimeField(serializers.DateTimeField):
    """A timestamp with the precision and format of JavaScript's Date.toISOString()."""

    def to_internal_value(self, value: Any) -> datetime:
        timestamp = super().to_internal_value(value)
        if timestamp < EPOCH:
            raise serializers.ValidationError("Expected a timestamp in 1970 or later.")
        return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class ApiErrorSerializer(serializers.Serializer[ApiError]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField(help_text="For developers; not for display.")
    fieldErrors = serializers.DictField(
        source="field_errors",
        child=serializers.ListField(child=serializers.CharField()),
        required=False,
        help_text="Messages by field name, with `invalid_request` and `record_invalid`.",
    )
    attemptsRemaining = serializers.IntegerField(
        source="attempts_remaining", required=False, help_text="With `code_incorrect`."
    )
    retryAfterSeconds = serializers.IntegerField(
        source="retry_after_seconds", required=False, help_text="With `rate_limited`."
    )

    def to_representation(self, instance: ApiError) -> dict[str, Any]:
        body = super().to_representation(instance)
        return {key: value for key, value in body.items() if value is not None}


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(["ok"])
