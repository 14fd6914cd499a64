"""Resolves what the signed-in user may open. A 404 hides whether anything else exists."""

from django.http import Http404, HttpRequest
from django.shortcuts import get_object_or_404

from organizations.models import Membership, Organization, Role, Team


def get_coordinated_organization_or_404(request: HttpRequest) -> Organization:
    membership = _get_membership_or_404(request)
    if membership.role != Role.COORDINATOR:
        raise Http404
    return membership.organization


def get_readable_organization_or_404(request: HttpRequest) -> Organization:
    membership = _get_membership_or_404(request)
    if membership.team_id is not None:
        raise Http404
    return membership.organization


def get_readable_team_or_404(request: HttpRequest, team_id: int) -> Team:
    membership = _get_membership_or_404(request)
    if membership.team_id not in (None, team_id):
        raise Http404
    return get_object_or_404(membership.organization.teams, pk=team_id)


def _get_membership_or_404(request: HttpRequest) -> Membership:
    memberships = Membership.objects.select_related("organization")
    return get_object_or_404(memberships, user_id=request.user.pk)
