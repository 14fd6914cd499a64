"""Serializer fields that accept one JSON type each. The stock fields coerce other types."""

import re
from datetime import timedelta
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from submissions.catalog import (
    BLOCK_IDS,
    MAX_SCALE_MEAN,
    MIN_SCALE_MEAN,
    SCALES,
    WORKING_CONDITION_SCALES,
)
from submissions.models import Target

SUBMISSION_ID_PATTERN = re.compile(r"^[A-Za-z0-9_-]{21}$")
MONTH_PATTERN = re.compile(r"^2[0-9]{3}-(0[1-9]|1[0-2])$")
# Target.values builds a new list on each access.
TARGETS = Target.values
MAX_UTC_OFFSET = timedelta(hours=14)


class InputField(serializers.Field[Any, Any, Any, Any]):
    """Base class of the fields below, which are parsed but never rendered."""


@extend_schema_field({"type": "string"})
class StringField(InputField):
    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            raise serializers.ValidationError("Expected a string.")
        return data


@extend_schema_field({"type": "string", "pattern": SUBMISSION_ID_PATTERN.pattern})
class SubmissionIdField(StringField):
    def to_internal_value(self, data: object) -> str:
        submission_id = super().to_internal_value(data)
        if not SUBMISSION_ID_PATTERN.fullmatch(submission_id):
            raise serializers.ValidationError(
                f"Expected a 21-character nanoid, received {submission_id!r}."
            )
        return submission_id


@extend_schema_field({"type": "string", "enum": TARGETS})
class TargetField(StringField):
    def to_internal_value(self, data: object) -> str:
        target = super().to_internal_value(data)
        if target not in TARGETS:
            raise serializers.ValidationError(f"Expected one of {TARGETS}, received {target!r}.")
        return target


@extend_schema_field({"type": "string", "pattern": MONTH_PATTERN.pattern})
class MonthField(StringField):
    def to_internal_value(self, data: object) -> str:
        month = super().to_internal_value(data)
        if not MONTH_PATTERN.fullmatch(month):
            raise serializers.ValidationError(f"Expected a month as YYYY-MM, received {month!r}.")
        latest_month = f"{timezone.now() + MAX_UTC_OFFSET:%Y-%m}"
        if month > latest_month:
            raise serializers.ValidationError(
                f"Expected {latest_month} or earlier, received {month!r}."
            )
        return month


@extend_schema_field(
    {
        "type": "array",
        "items": {"type": "string", "enum": list(BLOCK_IDS)},
        "minItems": len(BLOCK_IDS),
        "maxItems": len(BLOCK_IDS),
        "uniqueItems": True,
    }
)
class BlockIdsField(InputField):
    def to_internal_value(self, data: object) -> list[str]:
        if not (
            isinstance(data, list)
            and len(data) == len(BLOCK_IDS)
            and all(block_id in data for block_id in BLOCK_IDS)
        ):
            raise serializers.ValidationError(f"Expected each of {list(BLOCK_IDS)} once.")
        return data


@extend_schema_field(
    {
        "type": "object",
        "properties": {
            scale.id: {"type": "number", "minimum": MIN_SCALE_MEAN, "maximum": MAX_SCALE_MEAN}
            for scale in SCALES
        },
        "required": [scale.id for scale in WORKING_CONDITION_SCALES],
        "additionalProperties": False,
    }
)
class ScaleMeansField(InputField):
    """Validates all means in one field; a nested serializer of 22 fields is much slower."""

    def to_internal_value(self, data: object) -> dict[str, float]:
        if not isinstance(data, dict):
            raise serializers.ValidationError("Expected an object keyed by scale ID.")
        errors = [
            f"Expected a number from {MIN_SCALE_MEAN} to {MAX_SCALE_MEAN} for {scale_id!r}."
            for scale_id, mean in data.items()
            if not _is_scale_mean(mean)
        ]
        if errors:
            raise serializers.ValidationError(errors)
        # Key order and number format could identify the sending client, so neither is stored.
        return {scale_id: float(data[scale_id]) for scale_id in sorted(data)}


def _is_scale_mean(value: Any) -> bool:
    # isinstance() would accept a bool as an int.
    return type(value) in (int, float) and MIN_SCALE_MEAN <= value <= MAX_SCALE_MEAN
