from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.errors import ApiError, ErrorCode
from common.serializers import (
    EPOCH,
    ApiErrorSerializer,
    MillisecondDateTimeField,
    StringChoiceField,
)
from sync.limits import MAX_RECORD_ID_LENGTH, MAX_RECORDS_PER_PUSH
from sync.merge import PushStatus
from sync.models import Conflict, RecordKind

MAX_POSTGRES_INTEGER = 2**31 - 1


@extend_schema_field({"type": "object", "additionalProperties": {}})
class OpaqueObjectField(serializers.Field[Any, Any, Any, Any]):
    def to_internal_value(self, data: Any) -> Any:
        if not isinstance(data, dict):
            raise serializers.ValidationError("Expected a JSON object.")
        return data

    def to_representation(self, value: Any) -> Any:
        return value


class SyncRecordSerializer(serializers.Serializer[Any]):
    kind = StringChoiceField(RecordKind.choices)
    id = serializers.CharField(
        source="record_id", max_length=MAX_RECORD_ID_LENGTH, trim_whitespace=False
    )
    updatedAt = MillisecondDateTimeField(source="updated_at", help_text="Strictly newer wins.")
    deleted = serializers.BooleanField()
    schemaVersion = serializers.IntegerField(
        source="schema_version", min_value=0, max_value=MAX_POSTGRES_INTEGER
    )
    # The metaclass moves declared fields off the class, so Serializer.data stays intact.
    data = OpaqueObjectField(  # type: ignore[assignment]
        help_text="Opaque, at most 256 KB and 32 levels deep. A tombstone may send `{}`."
    )


class PushedRecordSerializer(SyncRecordSerializer):
    baseUpdatedAt = MillisecondDateTimeField(
        source="base_updated_at",
        allow_null=True,
        help_text="The `updatedAt` that this device last synced; null if it never has.",
    )


@extend_schema_field(PushedRecordSerializer(many=True))
class PushedRecordListField(serializers.Field[Any, Any, Any, Any]):
    """Leaves the items unvalidated, so that the view can reject each one on its own."""

    def to_internal_value(self, data: Any) -> Any:
        if not isinstance(data, list):
            raise serializers.ValidationError("Expected an array.")
        if len(data) > MAX_RECORDS_PER_PUSH:
            raise ApiError(
                ErrorCode.TOO_MANY_RECORDS,
                f"records has {len(data)} items; the limit is {MAX_RECORDS_PER_PUSH}.",
            )
        return data


class PushRequestSerializer(serializers.Serializer[Any]):
    records = PushedRecordListField(help_text=f"At most {MAX_RECORDS_PER_PUSH} records.")


class PushResultSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(PushStatus.choices)
    record = SyncRecordSerializer(allow_null=True, help_text="The winner, with `superseded`.")
    error = ApiErrorSerializer(allow_null=True, help_text="The reason, with `rejected`.")


class PushResponseSerializer(serializers.Serializer[Any]):
    results = PushResultSerializer(many=True, help_text="One for each record, in request order.")
    serverTime = MillisecondDateTimeField(source="server_time")


class SyncConflictSerializer(serializers.Serializer[Conflict]):
    """The losing version of a concurrent edit of a character or homebrew."""

    id = serializers.CharField(source="digest", help_text="The same on every device and pull.")
    record = SyncRecordSerializer(source="*")
    detectedAt = MillisecondDateTimeField(source="changed_at")
    expiresAt = MillisecondDateTimeField(source="expires_at")


class PullQuerySerializer(serializers.Serializer[Any]):
    since = serializers.DateTimeField(
        default=EPOCH, help_text="The last `nextSince`, unchanged. Omit it to pull everything."
    )


class PullResponseSerializer(serializers.Serializer[Any]):
    records = SyncRecordSerializer(source="page.records", many=True)
    conflicts = SyncConflictSerializer(source="page.conflicts", many=True)
    nextSince = serializers.DateTimeField(
        source="page.next_since", help_text="Has microseconds: keep it as a string."
    )
    hasMore = serializers.BooleanField(source="page.has_more")
    serverTime = MillisecondDateTimeField(source="server_time")
