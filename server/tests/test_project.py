import pytest
from django.conf import settings
from django.core.management import call_command

from config import celery_app


@pytest.mark.django_db
def test_the_migrations_are_current(capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    scheduled_tasks = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_tasks <= set(celery_app.tasks)
