from datetime import timedelta

from django.core.cache import caches
from django.db.models import F
from django.utils import timezone

from organizations.codes import normalize_code
from organizations.models import Survey, TeamCode, is_survey_open

CODE_CACHE_TIMEOUT_SECONDS = 600
# Exceeds the timeout by far more than a request's duration or the clock skew between servers.
MIN_OPEN_DURATION_TO_CACHE = timedelta(hours=1)

_code_cache = caches["team_codes"]

# Built once, because resolving its joins takes longer than running it.
_SURVEYS_BY_CODES = (
    Survey.objects.select_for_update(of=["self"])
    .alias(organization_code=F("organization__code"), team_code=F("team_codes__code"))
    .order_by()
    .values_list("id", "is_finalized", "closes_on", "team_codes")
)


def find_cached_team_code_id(*, organization_code: str, team_code: str) -> int | None:
    """Return the TeamCode ID that find_open_team_code_id() cached. Using it needs no lock.

    A survey is cached only while it stays open for MIN_OPEN_DURATION_TO_CACHE. It is never
    shortened, so it cannot be finalized while its entries last.
    """
    team_code_id: int | None = _code_cache.get(_build_cache_key(organization_code, team_code))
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
    for survey_id, is_finalized, closes_on, team_code_id in rows:
        if is_survey_open(is_finalized=is_finalized, closes_on=closes_on):
            if closes_on >= timezone.localdate(timezone.now() + MIN_OPEN_DURATION_TO_CACHE):
                _cache_team_codes(organization_code, survey_id)
            return team_code_id
    return None


def _cache_team_codes(organization_code: str, survey_id: int) -> None:
    rows = TeamCode.objects.filter(survey=survey_id).values_list("code", "id")
    ids_by_key = {_build_cache_key(organization_code, code): code_id for code, code_id in rows}
    _code_cache.set_many(ids_by_key, CODE_CACHE_TIMEOUT_SECONDS)


def _build_cache_key(organization_code: str, team_code: str) -> str:
    # The slice keeps an oversized code, which matches no entry, within the cache's key limit.
    return f"{normalize_code(organization_code)}:{normalize_code(team_code)}"[:100]
