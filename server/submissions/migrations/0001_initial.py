import django.db.models.deletion
from django.db import migrations, models

import submissions.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("organizations", "0002_membership"),
    ]

    operations = [
        migrations.CreateModel(
            name="Submission",
            fields=[
                (
                    "id",
                    submissions.models.RowidField(
                        default=submissions.models.generate_submission_key,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "target",
                    models.CharField(
                        choices=[("research", "Research"), ("company", "Company")], max_length=8
                    ),
                ),
                ("month", models.CharField(max_length=7)),
                ("scale_means", models.JSONField()),
                (
                    "team_code",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="submissions",
                        to="organizations.teamcode",
                    ),
                ),
            ],
            options={
                "default_permissions": (),
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("target", "company"), ("team_code__isnull", False)),
                            models.Q(("target__in", ["research", ""]), ("team_code__isnull", True)),
                            _connector="OR",
                        ),
                        name="team_code_only_for_company",
                    )
                ],
            },
        ),
    ]
