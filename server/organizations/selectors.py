from django.db.models import F

from organizations.codes import normalize_code
from organizations.models import Survey, is_survey_open

# Built once, because resolving its joins takes longer than running it.
_SURVEYS_BY_CODES = (
    Survey.objects.select_for_update(of=["self"])
    .alias(organization_code=F("organization__code"), team_code=F("team_codes__code"))
    .order_by()
    .values_list("is_finalized", "closes_on", "team_codes")
)


def find_open_team_code_id(*, organization_code: str, team_code: str) -> int | None:
    """Return the ID of the TeamCode that two typed codes identify, if its survey is open.

    Must run in a transaction. It locks the survey row, so the survey cannot be finalized
    before that transaction ends.
    """
    normalized_organization_code = normalize_code(organization_code)
    normalized_team_code = normalize_code(team_code)
    if normalized_organization_code is None or normalized_team_code is None:
        return None
    rows = _SURVEYS_BY_CODES.filter(
        organization_code=normalized_organization_code, team_code=normalized_team_code
    )
    for is_finalized, closes_on, team_code_id in rows:
        if is_survey_open(is_finalized=is_finalized, closes_on=closes_on):
            return team_code_id
    return None
