from django.urls import path

from surveys import views

app_name = "surveys"

urlpatterns = [
    path("", views.list_surveys, name="list"),
    path("start/", views.start_survey, name="start"),
    path("<int:survey_id>/extend/", views.extend_survey, name="extend"),
    path("<int:survey_id>/invitations/", views.show_invitations, name="invitations"),
    path("<int:survey_id>/invitations/<int:team_id>/", views.show_invitations, name="invitations"),
    path("<int:survey_id>/reports/", views.create_reports, name="create_reports"),
]
