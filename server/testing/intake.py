"""Builds and sends requests to POST /submissions."""

from typing import Any

from django.test import Client
from django.utils.crypto import get_random_string

from organizations.models import TeamCode
from submissions.catalog import BLOCK_IDS, SCALES, WORKING_CONDITION_SCALES


def create_research_payload(**overrides: object) -> dict[str, Any]:
    return {
        "submissionId": get_random_string(21),
        "target": "research",
        "month": "2025-03",
        "scaleMeans": {scale.id: 3.25 for scale in SCALES},
        "blockIds": list(BLOCK_IDS),
        **overrides,
    }


def create_company_payload(team_code: TeamCode, **overrides: object) -> dict[str, Any]:
    return {
        **create_research_payload(),
        "target": "company",
        "scaleMeans": {scale.id: 3.25 for scale in WORKING_CONDITION_SCALES},
        "orgCode": team_code.survey.organization.code,
        "teamCode": team_code.code,
        **overrides,
    }


def post_submission(body: dict[str, Any] | bytes, headers: dict[str, str] | None = None) -> Any:
    return Client().post("/submissions", body, content_type="application/json", headers=headers)
