from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render

from accounts.decorators import require_sign_in
from organizations.access import get_readable_organization_or_404, get_readable_team_or_404
from organizations.models import Survey
from reports import selectors
from reports.changes import Comparison
from reports.exports import generate_rows
from ui.csv_response import create_csv_response


@require_sign_in
def show_overview(request: HttpRequest, survey_id: int | None = None) -> HttpResponse:
    organization = get_readable_organization_or_404(request)
    surveys = selectors.get_finalized_surveys(organization=organization)
    survey = _select_survey(surveys, survey_id)
    if survey is None:
        return render(request, "reports/no_reports.html")

    context = {
        "organization": organization,
        "surveys": surveys,
        "survey": survey,
        "overview": selectors.get_overview(survey=survey),
    }
    return render(request, "reports/overview.html", context)


@require_sign_in
def download_overview(request: HttpRequest, survey_id: int) -> HttpResponse:
    organization = get_readable_organization_or_404(request)
    surveys = selectors.get_finalized_surveys(organization=organization)
    survey = get_object_or_404(surveys, pk=survey_id)
    rows = generate_rows(selectors.get_overview(survey=survey).results)
    return create_csv_response(name=f"{organization.name} {survey.closes_on}", rows=rows)


@require_sign_in
def show_team(request: HttpRequest, team_id: int, survey_id: int | None = None) -> HttpResponse:
    team = get_readable_team_or_404(request, team_id)
    surveys = selectors.get_finalized_team_surveys(team=team)
    survey = _select_survey(surveys, survey_id)
    if survey is None:
        return render(request, "reports/no_reports.html")

    report = selectors.find_report(team=team, survey=survey)
    context: dict[str, object] = {"team": team, "surveys": surveys, "survey": survey}
    if report is None:
        return render(request, "reports/suppressed.html", context)

    context["report"] = report
    previous_report = selectors.find_previous_report(team=team, survey=survey)
    if previous_report is not None:
        context["previous_survey"] = previous_report.team_code.survey
        context["comparison"] = Comparison(previous_report.profile, report.profile)
    return render(request, "reports/team.html", context)


@require_sign_in
def download_team(request: HttpRequest, team_id: int, survey_id: int) -> HttpResponse:
    team = get_readable_team_or_404(request, team_id)
    survey = get_object_or_404(selectors.get_finalized_team_surveys(team=team), pk=survey_id)
    report = selectors.find_report(team=team, survey=survey)
    if report is None:
        raise Http404
    rows = generate_rows([selectors.TeamResult(team, survey, report)])
    return create_csv_response(name=f"{team.name} {survey.closes_on}", rows=rows)


def _select_survey(surveys: QuerySet[Survey], survey_id: int | None) -> Survey | None:
    """Return the survey with survey_id, or the latest one if survey_id is None."""
    return surveys.first() if survey_id is None else get_object_or_404(surveys, pk=survey_id)
