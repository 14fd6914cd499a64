"""What leadership can change for each scale. These address conditions, never individuals."""

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

RECOMMENDATIONS: dict[str, list[StrOrPromise]] = {
    "autonomy": [
        _(
            "List the decisions that need approval today, and hand three of them to the people "
            "who do the work."
        ),
        _("Agree the result and the deadline, and leave the order and the method to the team."),
        _("Let the team draft its own rota or task plan, within limits that you state in advance."),
    ],
    "task_significance": [
        _(
            "Pass on what customers, patients or other teams say about the work, at least once a "
            "month."
        ),
        _("Cut tasks so that one person can follow a case from start to finish."),
        _("Ask which reports and routines seem pointless. Explain their use, or stop them."),
    ],
    "cognitive_demands": [
        _("Limit how many cases, systems or screens one person has to watch at once."),
        _("Move what people must remember into checklists and templates at the point of use."),
        _(
            "Alternate high-concentration work with routine tasks, and provide a second check for"
            " critical steps."
        ),
    ],
    "emotional_demands": [
        _(
            "Rotate the most distressing contacts, so that they do not always fall to the same "
            "people."
        ),
        _("Allow anyone to step out after a hard encounter, and name who takes over."),
        _("Offer regular debriefing or professional supervision in paid working time."),
    ],
    "role_clarity": [
        _(
            "Write down with the team who is responsible for each recurring task, and who stands "
            "in."
        ),
        _("Name the three priorities at the start of each week or shift, and say what can wait."),
        _("Name one person who decides when instructions contradict each other."),
    ],
    "rest_breaks": [
        _(
            "Put cover for breaks on the rota, so that stepping away does not depend on a quiet "
            "moment."
        ),
        _("Provide a place to rest that is away from customers, phones and machines."),
        _(
            "Count missed breaks for a month, without names, and adjust staffing where they "
            "cluster."
        ),
    ],
    "time_pressure": [
        _(
            "Compare planned work with the hours the team really has. Agree in writing what is "
            "dropped when both do not fit."
        ),
        _("Leave part of each day unplanned, for urgent requests and absences."),
        _("Ask the people who will do the work before you promise a deadline."),
    ],
    "interruptions": [
        _(
            "Let one person take questions each half day, so that the others can finish what they"
            " start."
        ),
        _("Agree protected times for tasks that need concentration, and tell neighbouring teams."),
        _(
            "Define what counts as urgent. Collect everything else in one place, with a known "
            "response time."
        ),
    ],
    "working_hours": [
        _("Publish rotas at least four weeks ahead, and change them only by agreement."),
        _("Record all overtime, set an upper limit and give the time back within a month."),
        _("Keep at least eleven hours between working days, and keep runs of night shifts short."),
    ],
    "colleague_support": [
        _("Plan paid time for handovers and a short, regular exchange about difficult cases."),
        _("Give everyone who is new or works alone a named colleague to call."),
        _("Replace targets that set colleagues against each other with goals for the whole team."),
    ],
    "supervisor_support": [
        _(
            "Schedule a short one-to-one with each person every month, about workload and "
            "obstacles."
        ),
        _(
            "Make sure that someone who can decide is within reach on every shift and at every "
            "site."
        ),
        _(
            "Check whether managers have time to lead. Reduce their other duties or the size of "
            "their teams."
        ),
    ],
    "recognition": [
        _(
            "Make specific feedback part of finishing a job: what went well, and what difference "
            "it made."
        ),
        _(
            "Publish the criteria for pay, training and promotion, and include work behind the "
            "scenes."
        ),
        _("Answer every suggestion within two weeks, and credit its author when you use it."),
    ],
    "interpersonal_conflict": [
        _(
            "Look for the cause in the work first: overlapping duties, scarce equipment or an "
            "uneven load."
        ),
        _("Agree the steps for raising a dispute, with a contact outside the reporting line."),
        _("Bring in a neutral mediator when a conflict lasts more than a few weeks."),
    ],
    "incivility": [
        _(
            "Agree a few rules for how people are treated, and apply them to managers and "
            "customers too."
        ),
        _("Authorise staff to end an abusive call or visit, and back them when they do."),
        _("Set up a confidential way to report incidents, and say what happens after a report."),
    ],
    "work_equipment": [
        _(
            "Collect the faults that cost the most time, and give the top three a budget and a "
            "repair date."
        ),
        _("Keep spares for essential tools, and provide support during all working hours."),
        _("Let the people who will use new tools or software try them before you buy."),
    ],
    "workplace_design": [
        _(
            "Walk through each workplace with the team and a safety specialist, including "
            "vehicles and mobile work."
        ),
        _("Provide adjustable seats, work surfaces and screens, and set them up for each person."),
        _("Rearrange storage so that everyday items are within reach and routes stay clear."),
    ],
    "ambient_conditions": [
        _("Measure noise, light and temperature where and when the team finds them worst."),
        _(
            "Tackle the source first: enclose loud equipment, separate calls from quiet work, and"
            " service the ventilation."
        ),
        _(
            "Agree a plan for very hot and cold days, with adjusted hours, extra breaks and "
            "suitable clothing."
        ),
    ],
    "physical_demands": [
        _("Keep lifting and carrying aids where they are needed, and allow the time to use them."),
        _(
            "Rotate tasks during the day, so that nobody repeats one movement or holds one "
            "posture for hours."
        ),
        _(
            "Assess the three heaviest tasks with occupational health, then reduce weights and "
            "distances."
        ),
    ],
    "extended_availability": [
        _(
            "State in writing when nobody is expected to answer, and have managers schedule their"
            " messages."
        ),
        _("Replace informal standby with an on-call rota that is compensated and shared fairly."),
        _("Name a deputy for every absence, with the access and authority to act."),
    ],
    "job_insecurity": [
        _("Say early what is decided, what is still open and when the next update will come."),
        _("Decide on fixed-term contracts at least three months before they end."),
        _(
            "Involve staff representatives in planned changes, and offer training for the roles "
            "that follow."
        ),
    ],
}
