from django.core.cache import cache
from django.db.models import F
from django.utils import timezone

from organizations.codes import normalize_code
from organizations.models import Survey, is_survey_open

CODE_CACHE_TIMEOUT_SECONDS = 600

# Built once, because resolving its joins takes longer than running it.
_SURVEYS_BY_CODES = (
    Survey.objects.select_for_update(of=["self"])
    .alias(organization_code=F("organization__code"), team_code=F("team_codes__code"))
    .order_by()
    .values_list("is_finalized", "closes_on", "team_codes")
)


def find_cached_team_code_id(*, organization_code: str, team_code: str) -> int | None:
    """Return a recent result of find_open_team_code_id(). Using it needs no lock.

    Only a survey that closes after today is cached. A survey is never shortened, so it stays
    open for at least a day longer than its entry lasts.
    """
    team_code_id: int | None = cache.get(_build_cache_key(organization_code, team_code))
    return team_code_id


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
            if closes_on > timezone.localdate():
                cache_key = _build_cache_key(organization_code, team_code)
                cache.set(cache_key, team_code_id, CODE_CACHE_TIMEOUT_SECONDS)
            return team_code_id
    return None


def _build_cache_key(organization_code: str, team_code: str) -> str:
    # The slice keeps an oversized code, which matches no entry, within the cache's key limit.
    return f"codes:{normalize_code(organization_code)}:{normalize_code(team_code)}"[:100]
