from django.urls import path

from research import views

app_name = "research"

urlpatterns = [
    path("", views.list_snapshots, name="list"),
    path("create/", views.create_snapshot, name="create"),
    path("<int:snapshot_id>/", views.show_snapshot, name="detail"),
    path("<int:snapshot_id>/csv/", views.download_snapshot, name="csv"),
]
