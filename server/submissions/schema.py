from typing import Any


def forbid_unknown_submission_fields(result: dict[str, Any], **_: object) -> dict[str, Any]:
    """drf-spectacular postprocessing hook: a serializer cannot declare additionalProperties."""
    result["components"]["schemas"]["Submission"]["additionalProperties"] = False
    return result
