from django.db.models import QuerySet

from reports.anonymity import coarsen_count
from submissions.models import Submission, Target


def get_pending_submissions() -> QuerySet[Submission]:
    return Submission.objects.filter(target=Target.RESEARCH)


def get_coarse_pending_count() -> int:
    return coarsen_count(get_pending_submissions().count())
