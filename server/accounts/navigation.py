from dataclasses import dataclass

from django.contrib.auth.models import AnonymousUser
from django.urls import reverse
from django.utils.translation import gettext as _

from accounts.models import User
from organizations.models import Membership, Role
from research.models import RESEARCH_PERMISSION


@dataclass(frozen=True)
class Section:
    namespace: str
    label: str
    url: str


def get_sections(user: User | AnonymousUser) -> list[Section]:
    """Return the sections that user may open, starting with the user's home page."""
    sections = []
    membership = Membership.objects.filter(user_id=user.pk).first() if user.pk else None
    if membership is not None:
        if membership.role == Role.COORDINATOR:
            sections.append(Section("surveys", _("Surveys"), reverse("surveys:list")))
        sections.append(Section("reports", _("Reports"), _get_reports_url(membership)))
    if user.has_perm(RESEARCH_PERMISSION):
        sections.append(Section("research", _("Research"), reverse("research:list")))
    if user.is_staff:
        sections.append(Section("admin", _("Administration"), reverse("admin:index")))
    return sections


def _get_reports_url(membership: Membership) -> str:
    if membership.team_id is None:
        return reverse("reports:overview")
    return reverse("reports:team", args=[membership.team_id])
