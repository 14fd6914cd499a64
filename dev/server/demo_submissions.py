"""Generates the demo's submissions. The random generator is seeded, so every run is the same."""

import random
from collections.abc import Mapping, Sequence
from datetime import date

from organizations.models import Survey
from submissions.catalog import SCALES, WORKING_CONDITION_SCALES, Scale
from submissions.models import Submission, Target

SUBMISSION_COUNTS = {
    "Customer Service": 14,
    "Field Service": 11,
    "Finance": 8,
    "Legal": 3,
    "Night Shift": 9,
    "Warehouse": 19,
}

TYPICAL_MEANS = {"resource": 3.35, "demand": 2.75}

# The scales in which a team differs from TYPICAL_MEANS.
TEAM_MEANS: dict[str, dict[str, float]] = {
    "Customer Service": {
        "time_pressure": 4.2,
        "rest_breaks": 2.0,
        "interruptions": 3.9,
        "emotional_demands": 3.5,
        "colleague_support": 4.3,
        "interpersonal_conflict": 1.8,
        "physical_demands": 1.2,
    },
    "Field Service": {
        "autonomy": 4.2,
        "extended_availability": 4.0,
        "time_pressure": 3.8,
        "work_equipment": 2.3,
    },
    "Finance": {"physical_demands": 1.6, "workplace_design": 4.1, "role_clarity": 3.9},
    "Night Shift": {
        "working_hours": 4.8,
        "supervisor_support": 2.1,
        "rest_breaks": 2.4,
        "time_pressure": 3.6,
        "colleague_support": 4.2,
    },
    "Warehouse": {
        "physical_demands": 4.2,
        "ambient_conditions": 3.8,
        "time_pressure": 3.7,
        "autonomy": 2.3,
        "extended_availability": 1.7,
    },
}

# Added to every team's means in the earlier surveys, so that later reports show changes.
FIRST_SURVEY_OFFSETS = {"time_pressure": -0.9, "role_clarity": -0.8, "interpersonal_conflict": 0.9}
SECOND_SURVEY_OFFSETS = {"recognition": -0.8, "interruptions": -0.7, "incivility": 0.7}

random_generator = random.Random(7)  # noqa: S311


def create_company_submissions(survey: Survey, offsets: Mapping[str, float] | None = None) -> None:
    for team_code in survey.team_codes.order_by("team__name"):
        team_name = team_code.team.name
        Submission.objects.bulk_create(
            Submission(
                target=Target.COMPANY,
                month=f"{survey.started_on:%Y-%m}",
                team_code=team_code,
                scale_means=generate_means(
                    WORKING_CONDITION_SCALES, TEAM_MEANS.get(team_name, {}), offsets or {}
                ),
            )
            for _ in range(SUBMISSION_COUNTS[team_name])
        )


def create_research_submissions(*, completed_on: date, count: int) -> None:
    Submission.objects.bulk_create(
        Submission(
            target=Target.RESEARCH,
            month=f"{completed_on:%Y-%m}",
            scale_means=generate_means(
                SCALES, random_generator.choice(list(TEAM_MEANS.values())), {}
            ),
        )
        for _ in range(count)
    )


def generate_means(
    scales: Sequence[Scale], team_means: Mapping[str, float], offsets: Mapping[str, float]
) -> dict[str, float]:
    means = {}
    for scale in scales:
        center = team_means.get(scale.id, TYPICAL_MEANS[scale.kind]) + offsets.get(scale.id, 0)
        # The mean of four items is a multiple of 0.25.
        means[scale.id] = min(max(round(random_generator.gauss(center, 0.45) * 4) / 4, 1), 5)
    return means
