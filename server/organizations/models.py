from datetime import date, timedelta

from django.conf import settings
from django.core.exceptions import ValidationError
from django.db import models
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.translation import gettext as _

from organizations.codes import (
    ORGANIZATION_CODE_LENGTH,
    TEAM_CODE_LENGTH,
    generate_organization_code,
    generate_team_code,
)

# In a shorter survey, a shift roster would reveal who could have taken part.
MIN_SURVEY_DURATION = timedelta(days=7)
# A survey cannot be shortened, so a mistyped year would withhold its reports indefinitely.
MAX_SURVEY_DURATION = timedelta(days=365)


def is_survey_open(*, is_finalized: bool, closes_on: date) -> bool:
    return not is_finalized and timezone.localdate() <= closes_on


class Organization(models.Model):
    name = models.CharField(max_length=100, unique=True)
    code = models.CharField(
        max_length=ORGANIZATION_CODE_LENGTH,
        unique=True,
        editable=False,
        default=generate_organization_code,
    )

    class Meta:
        ordering = ["name"]
        verbose_name = "organisation"

    def __str__(self) -> str:
        return self.name

    def get_open_survey(self) -> "Survey | None":
        return next((survey for survey in self.surveys.all() if survey.is_open), None)


class Team(models.Model):
    organization = models.ForeignKey(
        Organization, models.CASCADE, related_name="teams", verbose_name="organisation"
    )
    name = models.CharField(max_length=100)
    is_active = models.BooleanField(
        "active", default=True, help_text="An inactive team gets no code in later surveys."
    )

    class Meta:
        ordering = ["name"]
        constraints = [
            models.UniqueConstraint(fields=["organization", "name"], name="unique_team_name"),
        ]

    def __str__(self) -> str:
        return self.name


class Survey(models.Model):
    """A period in which an organization collects submissions."""

    organization = models.ForeignKey(
        Organization, models.PROTECT, related_name="surveys", verbose_name="organisation"
    )
    started_on = models.DateField(default=timezone.localdate, editable=False)
    closes_on = models.DateField(
        "closing date", help_text="The last day to take part. It can be extended, never shortened."
    )
    # Set first in the transaction that consumes the survey's submissions. On the closing date
    # the intake locks this row, so a submission commits before that transaction or is refused.
    is_finalized = models.BooleanField("finalised", default=False, editable=False)

    class Meta:
        ordering = ["-closes_on"]

    def __str__(self) -> str:
        return f"{self.organization}, {date_format(self.started_on)}"

    @property
    def is_open(self) -> bool:
        return is_survey_open(is_finalized=self.is_finalized, closes_on=self.closes_on)

    def clean(self) -> None:
        # A form also calls clean() when one of these fields has failed its own validation.
        if None in (self.organization_id, self.closes_on):
            return
        open_survey = self.organization.get_open_survey()
        if self._state.adding:
            if open_survey is not None:
                raise ValidationError(_("This organisation already has an open survey."))
            self._validate_closing_date(earliest_date=self.started_on + MIN_SURVEY_DURATION)
        else:
            if open_survey is None or open_survey != self:
                raise ValidationError(_("This survey has closed and cannot be extended."))
            self._validate_closing_date(earliest_date=open_survey.closes_on)

    def _validate_closing_date(self, *, earliest_date: date) -> None:
        latest_date = self.started_on + MAX_SURVEY_DURATION
        if not earliest_date <= self.closes_on <= latest_date:
            message = _("Choose a date from %(earliest)s to %(latest)s.") % {
                "earliest": date_format(earliest_date),
                "latest": date_format(latest_date),
            }
            raise ValidationError({"closes_on": message})


class TeamCode(models.Model):
    """The code of one team in one survey."""

    survey = models.ForeignKey(Survey, models.PROTECT, related_name="team_codes")
    team = models.ForeignKey(Team, models.PROTECT, related_name="codes")
    code = models.CharField(
        max_length=TEAM_CODE_LENGTH, unique=True, editable=False, default=generate_team_code
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["survey", "team"], name="unique_team_code_per_survey"),
        ]

    def __str__(self) -> str:
        return self.code


class Role(models.TextChoices):
    COORDINATOR = "coordinator"
    READER = "reader"


class Membership(models.Model):
    """A user's access to one organization."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.CASCADE, related_name="membership")
    organization = models.ForeignKey(
        Organization, models.CASCADE, related_name="memberships", verbose_name="organisation"
    )
    role = models.CharField(
        max_length=11,
        choices=Role,
        help_text="A coordinator runs surveys and sees all reports. A reader sees reports only.",
    )
    # SET_NULL would give the reader of a deleted team access to the whole organization.
    team = models.ForeignKey(
        Team,
        models.CASCADE,
        null=True,
        blank=True,
        related_name="memberships",
        help_text="Limits a reader to this team. Leave it empty for the whole organisation.",
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="team_only_for_reader",
                condition=models.Q(role=Role.READER) | models.Q(team__isnull=True),
                violation_error_message="Only a reader can be limited to a team.",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_role_display()} of {self.team or self.organization}"

    def clean(self) -> None:
        if self.team is not None and self.team.organization_id != self.organization_id:
            raise ValidationError({"team": "Choose a team of the selected organisation."})
