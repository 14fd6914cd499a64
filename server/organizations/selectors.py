from organizations.codes import normalize_code
from organizations.models import TeamCode


def find_open_team_code(*, organization_code: str, team_code: str) -> TeamCode | None:
    """Return the TeamCode that two typed codes identify, if its survey is open.

    Must run in a transaction. It locks the survey row, so the survey cannot be finalized
    before that transaction ends.
    """
    normalized_organization_code = normalize_code(organization_code)
    normalized_team_code = normalize_code(team_code)
    if normalized_organization_code is None or normalized_team_code is None:
        return None
    match = (
        TeamCode.objects.select_related("survey")
        .select_for_update(of=["survey"])
        .filter(code=normalized_team_code, survey__organization__code=normalized_organization_code)
        .first()
    )
    return match if match is not None and match.survey.is_open else None
