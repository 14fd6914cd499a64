from typing import Any

from rest_framework import serializers

from submissions.catalog import SCALES, WORKING_CONDITION_SCALES
from submissions.fields import (
    BlockIdsField,
    MonthField,
    ScaleMeansField,
    StringField,
    SubmissionIdField,
    TargetField,
)
from submissions.models import Target

SCALE_IDS_BY_TARGET = {
    Target.RESEARCH: {scale.id for scale in SCALES},
    Target.COMPANY: {scale.id for scale in WORKING_CONDITION_SCALES},
}
CODE_FIELD_NAMES = ("orgCode", "teamCode")
CODE_HELP_TEXT = "Required for `company`, refused for `research`. Ignores case, spaces and dashes."


class SubmissionSerializer(serializers.Serializer[Any]):
    """The anonymous result of one completed assessment."""

    submissionId = SubmissionIdField(help_text="Random nanoid. A retry sends the same one.")
    target = TargetField()
    month = MonthField(help_text="Month of completion. It must have begun in some time zone.")
    scaleMeans = ScaleMeansField(
        help_text="Every scale for `research`; only the required scales for `company`."
    )
    blockIds = BlockIdsField()
    orgCode = StringField(required=False, help_text=CODE_HELP_TEXT)
    teamCode = StringField(required=False, help_text=CODE_HELP_TEXT)

    def to_internal_value(self, data: dict[str, Any]) -> dict[str, Any]:
        attrs: dict[str, Any] = super().to_internal_value(data)
        errors = {
            **self._find_unknown_field_errors(data),
            **self._find_code_errors(attrs),
            **self._find_scale_errors(attrs),
        }
        if errors:
            raise serializers.ValidationError(errors)
        return attrs

    def _find_unknown_field_errors(self, data: dict[str, Any]) -> dict[str, list[str]]:
        return {name: ["Unknown field."] for name in data if name not in self.fields}

    def _find_code_errors(self, attrs: dict[str, Any]) -> dict[str, list[str]]:
        target = attrs["target"]
        needs_codes = target == Target.COMPANY
        message = f"{'Required' if needs_codes else 'Not allowed'} for target {target!r}."
        return {name: [message] for name in CODE_FIELD_NAMES if (name in attrs) != needs_codes}

    def _find_scale_errors(self, attrs: dict[str, Any]) -> dict[str, list[str]]:
        target = attrs["target"]
        expected_ids = SCALE_IDS_BY_TARGET[target]
        received_ids = set(attrs["scaleMeans"])
        messages = [
            *(f"Missing scale {scale_id!r}." for scale_id in sorted(expected_ids - received_ids)),
            *(
                f"Unknown scale {scale_id!r} for target {target!r}."
                for scale_id in sorted(received_ids - expected_ids)
            ),
        ]
        return {"scaleMeans": messages} if messages else {}


class SubmissionReceiptSerializer(serializers.Serializer[Any]):
    submissionId = serializers.CharField(help_text="The `submissionId` of the request.")
