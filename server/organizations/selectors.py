from organizations.codes import normalize_code
from organizations.models import Survey, is_survey_open


def find_open_team_code_id(*, organization_code: str, team_code: str) -> int | None:
    """Return the ID of the TeamCode that two typed codes identify, if its survey is open.

    Must run in a transaction. It locks the survey row, so the survey cannot be finalized
    before that transaction ends.
    """
    normalized_organization_code = normalize_code(organization_code)
    normalized_team_code = normalize_code(team_code)
    if normalized_organization_code is None or normalized_team_code is None:
        return None
    # Reading three columns costs less than building two model instances under the write lock.
    rows = (
        Survey.objects.select_for_update(of=["self"])
        .filter(
            organization__code=normalized_organization_code, team_codes__code=normalized_team_code
        )
        .order_by()
        .values_list("is_finalized", "closes_on", "team_codes")
    )
    for is_finalized, closes_on, team_code_id in rows:
        if is_survey_open(is_finalized=is_finalized, closes_on=closes_on):
            return team_code_id
    return None
