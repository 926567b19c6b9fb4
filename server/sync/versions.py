"""Turns one item of a push into a Record that PostgreSQL can store."""

import hashlib
import json
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from common.errors import ApiError, ErrorCode
from sync.limits import MAX_CLOCK_SKEW, MAX_RECORD_BYTES, MAX_RECORD_DEPTH
from sync.models import Record


@dataclass(frozen=True)
class PushedVersion:
    record: Record
    base_updated_at: datetime | None


def check_structure(value: Any, depth: int = 1) -> None:
    """Reject excessive nesting, and NUL characters, which jsonb cannot hold."""
    if isinstance(value, str) and "\0" in value:
        raise ApiError(ErrorCode.RECORD_INVALID, "data contains a NUL character.")
    if not isinstance(value, dict | list):
        return
    if depth > MAX_RECORD_DEPTH:
        raise ApiError(ErrorCode.RECORD_TOO_DEEP, f"data exceeds {MAX_RECORD_DEPTH} levels.")
    for child in [*value, *value.values()] if isinstance(value, dict) else value:
        check_structure(child, depth + 1)


def encode_data(data: dict[str, Any]) -> bytes:
    """Return `data` as compact JSON with sorted keys."""
    check_structure(data)
    try:
        encoded_data = json.dumps(
            data, allow_nan=False, ensure_ascii=False, separators=(",", ":"), sort_keys=True
        ).encode()
    except UnicodeEncodeError as error:
        raise ApiError(ErrorCode.RECORD_INVALID, "data contains a lone surrogate.") from error
    except ValueError as error:
        raise ApiError(ErrorCode.RECORD_INVALID, "data contains a non-finite number.") from error
    if len(encoded_data) > MAX_RECORD_BYTES:
        raise ApiError(
            ErrorCode.RECORD_TOO_LARGE,
            f"data has {len(encoded_data)} bytes; the limit is {MAX_RECORD_BYTES}.",
        )
    return encoded_data


def compute_digest(record: Record, encoded_data: bytes) -> str:
    envelope = [
        record.kind,
        record.record_id,
        record.updated_at.timestamp(),
        record.deleted,
        record.schema_version,
    ]
    return hashlib.blake2b(json.dumps(envelope).encode() + encoded_data, digest_size=16).hexdigest()


def build_version(
    now: datetime, base_updated_at: datetime | None, **record_fields: Any
) -> PushedVersion:
    """Build a version from the validated fields of a PushedRecordSerializer, or raise ApiError."""
    record = Record(**record_fields)
    if record.updated_at > now + MAX_CLOCK_SKEW:
        raise ApiError(
            ErrorCode.RECORD_FUTURE_DATED,
            f"updatedAt is more than {MAX_CLOCK_SKEW.seconds} seconds after serverTime.",
        )
    encoded_data = encode_data(record.data)
    record.data_bytes = len(encoded_data)
    record.digest = compute_digest(record, encoded_data)
    return PushedVersion(record, base_updated_at)
