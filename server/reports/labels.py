"""The app's wording for each scale. A test holds it to the app's content in both languages."""

from dataclasses import dataclass

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise


@dataclass(frozen=True)
class ScaleLabels:
    name: StrOrPromise
    # Summaries use these two, so that "Disrespect" is never listed as a strength.
    development: StrOrPromise
    buffer: StrOrPromise


KIND_LABELS = {"resource": _("Resource"), "demand": _("Demand")}

SCALE_LABELS = {
    "autonomy": ScaleLabels(
        _("Room to decide"), _("Little room to decide"), _("Freedom to decide")
    ),
    "task_significance": ScaleLabels(
        _("Meaningful work"), _("Little sense of purpose"), _("Work that matters")
    ),
    "cognitive_demands": ScaleLabels(
        _("Mental load"), _("High mental load"), _("Manageable mental load")
    ),
    "emotional_demands": ScaleLabels(
        _("Emotional load"), _("High emotional load"), _("Light emotional load")
    ),
    "role_clarity": ScaleLabels(
        _("Clear expectations"), _("Unclear expectations"), _("Knowing what is expected")
    ),
    "rest_breaks": ScaleLabels(_("Breaks"), _("Too few real breaks"), _("Proper breaks")),
    "time_pressure": ScaleLabels(
        _("Time pressure"), _("High time pressure"), _("Enough time for the job")
    ),
    "interruptions": ScaleLabels(
        _("Interruptions"), _("Frequent interruptions"), _("Few interruptions")
    ),
    "working_hours": ScaleLabels(
        _("Working hours"), _("Draining working hours"), _("Hours that suit you")
    ),
    "colleague_support": ScaleLabels(
        _("Team support"), _("Little team support"), _("Supportive team")
    ),
    "supervisor_support": ScaleLabels(
        _("Manager support"), _("Little manager support"), _("Supportive manager")
    ),
    "recognition": ScaleLabels(_("Recognition"), _("Little recognition"), _("Feeling valued")),
    "interpersonal_conflict": ScaleLabels(
        _("Conflict"), _("Frequent conflict"), _("Little conflict")
    ),
    "incivility": ScaleLabels(_("Disrespect"), _("Frequent disrespect"), _("Respectful treatment")),
    "work_equipment": ScaleLabels(
        _("Tools that work"), _("Tools that hold you up"), _("Reliable tools")
    ),
    "workplace_design": ScaleLabels(
        _("A workplace that fits"), _("Ill-fitting workplace"), _("Well-designed workplace")
    ),
    "ambient_conditions": ScaleLabels(
        _("Noise, light and air"), _("Draining surroundings"), _("Comfortable surroundings")
    ),
    "physical_demands": ScaleLabels(
        _("Physical strain"), _("High physical strain"), _("Little physical strain")
    ),
    "psychological_detachment": ScaleLabels(
        _("Switching off"), _("Hard to switch off"), _("Easy to switch off")
    ),
    "self_efficacy": ScaleLabels(
        _("Confidence with change"), _("Unsure about change"), _("At ease with change")
    ),
    "extended_availability": ScaleLabels(
        _("Always on call"), _("Work reaches into time off"), _("Undisturbed time off")
    ),
    "job_insecurity": ScaleLabels(
        _("Job worries"), _("Frequent job worries"), _("Feeling secure in your job")
    ),
}
