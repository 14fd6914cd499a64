from django.urls import path

from reports import views

app_name = "reports"

urlpatterns = [
    path("", views.show_overview, name="overview"),
    path("<int:survey_id>/", views.show_overview, name="overview"),
    path("<int:survey_id>/csv/", views.download_overview, name="overview_csv"),
    path("teams/<int:team_id>/", views.show_team, name="team"),
    path("teams/<int:team_id>/<int:survey_id>/", views.show_team, name="team"),
    path("teams/<int:team_id>/<int:survey_id>/csv/", views.download_team, name="team_csv"),
]
