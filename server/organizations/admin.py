from typing import Any

from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest
from django.utils.html import format_html_join

from organizations.models import Organization, Survey, Team
from organizations.services import create_missing_team_codes, extend_survey, start_survey


@admin.register(Organization)
class OrganizationAdmin(admin.ModelAdmin[Organization]):
    list_display = ["name", "code"]
    search_fields = ["name", "code"]

    def get_readonly_fields(
        self, request: HttpRequest, obj: Organization | None = None
    ) -> list[str]:
        # The add form would show a default code that differs from the one saved.
        return ["code"] if obj else []


class TeamForm(ModelForm[Team]):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # A team must not take its reports to another organization. Unlike a read-only field,
        # a disabled one still takes part in the validation of unique_team_name.
        if self.instance.pk and "organization" in self.fields:
            self.fields["organization"].disabled = True


@admin.register(Team)
class TeamAdmin(admin.ModelAdmin[Team]):
    list_display = ["name", "organization", "is_active"]
    list_filter = ["organization", "is_active"]
    search_fields = ["name"]
    form = TeamForm

    def save_model(
        self, request: HttpRequest, obj: Team, form: ModelForm[Team], change: bool
    ) -> None:
        super().save_model(request, obj, form, change)
        create_missing_team_codes(organization=obj.organization)


@admin.register(Survey)
class SurveyAdmin(admin.ModelAdmin[Survey]):
    list_display = ["organization", "started_on", "closes_on", "is_finalized"]
    list_filter = ["organization"]

    def get_readonly_fields(self, request: HttpRequest, obj: Survey | None = None) -> list[str]:
        if obj is None:
            return []
        return ["organization", "started_on", "get_organization_code", "render_team_codes"]

    def has_delete_permission(self, request: HttpRequest, obj: Survey | None = None) -> bool:
        return False

    def save_model(
        self, request: HttpRequest, obj: Survey, form: ModelForm[Survey], change: bool
    ) -> None:
        if change:
            extend_survey(survey=obj, closes_on=obj.closes_on)
        else:
            # The admin logs the addition and redirects by the primary key of obj.
            obj.pk = start_survey(organization=obj.organization, closes_on=obj.closes_on).pk

    @admin.display(description="organisation code")
    def get_organization_code(self, survey: Survey) -> str:
        return survey.organization.code

    @admin.display(description="team codes")
    def render_team_codes(self, survey: Survey) -> str:
        rows = survey.team_codes.order_by("team__name").values_list("code", "team__name")
        return format_html_join("", "<div><code>{}</code> {}</div>", rows)
