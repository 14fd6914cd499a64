from django.contrib import messages
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.decorators import require_sign_in
from reports.anonymity import describe_coarse_count, is_releasable
from research import services
from research.exports import generate_rows
from research.models import RESEARCH_PERMISSION, Snapshot
from research.selectors import get_coarse_pending_count
from ui.csv_response import create_csv_response


@require_sign_in
def list_snapshots(request: HttpRequest) -> HttpResponse:
    _check_permission(request)
    pending_count = get_coarse_pending_count()
    context = {
        "pending_count_text": describe_coarse_count(pending_count),
        "can_create": is_releasable(pending_count),
        "snapshots": Snapshot.objects.all(),
    }
    return render(request, "research/list.html", context)


@require_sign_in
@require_POST
def create_snapshot(request: HttpRequest) -> HttpResponse:
    _check_permission(request)
    snapshot = services.create_snapshot()
    if snapshot is None:
        messages.error(request, _("An aggregate needs at least 5 new submissions."))
        return redirect("research:list")
    messages.success(request, _("The aggregate is ready, and its submissions are deleted."))
    return redirect("research:detail", snapshot.pk)


@require_sign_in
def show_snapshot(request: HttpRequest, snapshot_id: int) -> HttpResponse:
    _check_permission(request)
    snapshot = get_object_or_404(Snapshot, pk=snapshot_id)
    return render(request, "research/detail.html", {"snapshot": snapshot})


@require_sign_in
def download_snapshot(request: HttpRequest, snapshot_id: int) -> HttpResponse:
    _check_permission(request)
    snapshot = get_object_or_404(Snapshot, pk=snapshot_id)
    return create_csv_response(name=f"research {snapshot.pk}", rows=generate_rows(snapshot))


def _check_permission(request: HttpRequest) -> None:
    if not request.user.has_perm(RESEARCH_PERMISSION):
        raise Http404
