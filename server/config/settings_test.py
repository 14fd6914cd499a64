"""Settings for pytest and mypy, which need no environment variable."""

import atexit
import os
import tempfile
from pathlib import Path

from django.core.management.utils import get_random_secret_key

os.environ.update(
    LEEWAY_SECRET_KEY=get_random_secret_key(),
    LEEWAY_ALLOWED_HOSTS="testserver",
    LEEWAY_DEBUG="false",
    LEEWAY_HTTPS_ONLY="false",
    LEEWAY_TIME_ZONE="UTC",
)

from config.settings import *  # noqa: F403
from config.settings import DATABASES, STORAGES, USES_SQLITE

if USES_SQLITE:
    # The default in-memory test database does not lock like a file, which the race tests need.
    test_database_path = Path(tempfile.gettempdir()) / f"leeway-test-{os.getpid()}.sqlite3"
    DATABASES["default"]["TEST"] = {"NAME": str(test_database_path)}
    atexit.register(Path(f"{test_database_path}-lock").unlink, missing_ok=True)

STATIC_ROOT = None
STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
