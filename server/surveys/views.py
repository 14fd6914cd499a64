from collections.abc import Iterable
from datetime import timedelta

from django.conf import settings
from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_list_or_404, get_object_or_404, redirect, render
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.decorators import require_sign_in
from organizations import services as survey_services
from organizations.access import get_coordinated_organization_or_404
from organizations.models import MAX_SURVEY_DURATION, MIN_SURVEY_DURATION, Survey, TeamCode
from reports import services as report_services
from surveys import selectors
from surveys.forms import ClosingDateForm

SUGGESTED_DURATION = timedelta(days=21)
SUGGESTED_EXTENSION = timedelta(days=7)


@require_sign_in
def list_surveys(request: HttpRequest) -> HttpResponse:
    organization = get_coordinated_organization_or_404(request)
    participations = selectors.get_participations(organization=organization)
    open_participation = next((entry for entry in participations if entry.survey.is_open), None)
    team_codes = (
        selectors.get_team_codes(survey=open_participation.survey) if open_participation else []
    )
    context = {
        "organization": organization,
        "open_participation": open_participation,
        "team_codes": team_codes,
        "awaiting_reports": [entry for entry in participations if entry is not open_participation],
        "history": selectors.get_survey_history(organization=organization),
    }
    return render(request, "surveys/list.html", context)


@require_sign_in
def start_survey(request: HttpRequest) -> HttpResponse:
    organization = get_coordinated_organization_or_404(request)
    today = timezone.localdate()
    form = ClosingDateForm(
        request.POST or None,
        initial={"closes_on": today + SUGGESTED_DURATION},
        earliest_date=today + MIN_SURVEY_DURATION,
        latest_date=today + MAX_SURVEY_DURATION,
    )
    if form.is_valid():
        try:
            survey_services.start_survey(organization=organization, **form.cleaned_data)
        except ValidationError as error:
            form.add_error(None, error)
        else:
            messages.success(request, _("The survey is open. Give each team its invitation."))
            return redirect("surveys:list")
    return render(request, "surveys/start.html", {"form": form})


@require_sign_in
def extend_survey(request: HttpRequest, survey_id: int) -> HttpResponse:
    survey = _get_survey_or_404(request, survey_id)
    latest_date = survey.started_on + MAX_SURVEY_DURATION
    form = ClosingDateForm(
        request.POST or None,
        initial={"closes_on": min(survey.closes_on + SUGGESTED_EXTENSION, latest_date)},
        earliest_date=survey.closes_on,
        latest_date=latest_date,
    )
    # A refused extension leaves its date on the survey instance.
    context = {"form": form, "closes_on": survey.closes_on}
    if form.is_valid():
        try:
            survey_services.extend_survey(survey=survey, **form.cleaned_data)
        except ValidationError as error:
            form.add_error(None, error)
        else:
            message = _("The survey now closes on %(date)s. The codes stay the same.")
            messages.success(request, message % {"date": date_format(survey.closes_on)})
            return redirect("surveys:list")
    return render(request, "surveys/extend.html", context)


@require_sign_in
def show_invitations(
    request: HttpRequest, survey_id: int, team_id: int | None = None
) -> HttpResponse:
    survey = _get_survey_or_404(request, survey_id)
    if not survey.is_open:
        raise Http404
    team_codes: Iterable[TeamCode] = selectors.get_team_codes(survey=survey)
    if team_id is not None:
        team = get_object_or_404(survey.organization.teams, pk=team_id)
        team_codes = get_list_or_404(survey.team_codes, team=team)
    context = {
        "survey": survey,
        "team_codes": team_codes,
        "download_url": settings.APP_DOWNLOAD_URL,
    }
    return render(request, "surveys/invitations.html", context)


@require_sign_in
@require_POST
def create_reports(request: HttpRequest, survey_id: int) -> HttpResponse:
    survey = _get_survey_or_404(request, survey_id)
    if report_services.create_reports(survey=survey):
        messages.success(request, _("The survey is evaluated, and its submissions are deleted."))
    survey.refresh_from_db()
    if not survey.is_finalized:
        messages.error(request, _("Reports can be created once the closing date has passed."))
        return redirect("surveys:list")
    return redirect("reports:overview", survey.pk)


def _get_survey_or_404(request: HttpRequest, survey_id: int) -> Survey:
    return get_object_or_404(get_coordinated_organization_or_404(request).surveys, pk=survey_id)
