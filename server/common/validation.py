from typing import Any

from rest_framework import serializers

from common.errors import ApiError, ErrorCode


def validate_input(
    serializer: serializers.Serializer[Any],
    data: Any,
    error_code: ErrorCode = ErrorCode.INVALID_REQUEST,
) -> dict[str, Any]:
    """Return the validated fields of `data`, or raise `error_code` with the messages by field."""
    if not isinstance(data, dict):
        raise ApiError(error_code, "Expected a JSON object.")
    try:
        validated_data: dict[str, Any] = serializer.run_validation(data)
    except serializers.ValidationError as error:
        field_errors = {
            name: [str(message) for message in messages]
            for name, messages in serializers.as_serializer_error(error).items()
        }
        raise ApiError(
            error_code, f"Invalid fields: {', '.join(field_errors)}.", field_errors=field_errors
        ) from error
    return validated_data
