"""Settings from environment variables, with production defaults. See docs/server.md."""

import os
from datetime import timedelta
from pathlib import Path

import django_stubs_ext
import environ
from django.core.exceptions import ImproperlyConfigured

# Makes generic classes such as ModelAdmin[Team] subscriptable at runtime.
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

# Core

# Not env.str(), which takes a value that starts with "$" for the name of another variable.
SECRET_KEY = os.environ.get("LEEWAY_SECRET_KEY", "")
if not SECRET_KEY:
    raise ImproperlyConfigured("Set the LEEWAY_SECRET_KEY environment variable")

ALLOWED_HOSTS = env.list("LEEWAY_ALLOWED_HOSTS")
DEBUG = env.bool("LEEWAY_DEBUG", default=False)
TIME_ZONE = env.str("LEEWAY_TIME_ZONE", default="UTC")
ROOT_URLCONF = "config.urls"

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "axes",
    "accounts",
    "clips",
    "organizations",
    "reports",
    "research",
    "submissions",
    "surveys",
    "ui",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "config.middleware.ApiMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "config.middleware.PageLocaleMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "axes.middleware.AxesMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# Languages

LANGUAGE_CODE = "en-gb"
LANGUAGES = [("en-gb", "English"), ("de", "Deutsch")]
LANGUAGE_COOKIE_AGE = 365 * 24 * 60 * 60
LOCALE_PATHS = [BASE_DIR / "locale"]
FORMAT_MODULE_PATH = "config.formats"
USE_THOUSAND_SEPARATOR = True

# Security

HTTPS_ONLY = env.bool("LEEWAY_HTTPS_ONLY", default=True)
SECURE_SSL_REDIRECT = HTTPS_ONLY
SESSION_COOKIE_SECURE = HTTPS_ONLY
CSRF_COOKIE_SECURE = HTTPS_ONLY
LANGUAGE_COOKIE_SECURE = HTTPS_ONLY
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# Accounts

AUTH_USER_MODEL = "accounts.User"
LOGIN_URL = "accounts:sign_in"
LOGIN_REDIRECT_URL = "accounts:home"
LOGOUT_REDIRECT_URL = "accounts:sign_in"
SESSION_COOKIE_AGE = 12 * 60 * 60

AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]

AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

AXES_HANDLER = "accounts.lockout.UsernameOnlyHandler"
AXES_USERNAME_FORM_FIELD = "username"
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_RESET_ON_SUCCESS = True
AXES_RESET_COOL_OFF_ON_FAILURE_DURING_LOCKOUT = False
AXES_DISABLE_ACCESS_LOG = True
AXES_LOCKOUT_CALLABLE = "accounts.views.show_lockout"
# Colleagues share one client address, and the server stores none. W006 asks for the address.
AXES_LOCKOUT_PARAMETERS = ["username"]
SILENCED_SYSTEM_CHECKS = ["axes.W006"]

# Invitations

APP_DOWNLOAD_URL = env.str("LEEWAY_APP_DOWNLOAD_URL", default="")

# Email

vars().update(env.email_url("LEEWAY_EMAIL_URL", default="smtp://localhost:25"))
DEFAULT_FROM_EMAIL = env.str("LEEWAY_EMAIL_FROM", default=f"Leeway <leeway@{ALLOWED_HOSTS[0]}>")
EMAIL_TIMEOUT = 10

# Database

DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

DATABASES = {
    "default": {
        **env.db("DATABASE_URL", default=f"sqlite:///{BASE_DIR / 'leeway.sqlite3'}"),
        "CONN_MAX_AGE": None,
        "CONN_HEALTH_CHECKS": True,
    },
}

USES_SQLITE = DATABASES["default"]["ENGINE"] == "django.db.backends.sqlite3"
if USES_SQLITE:
    DATABASES["default"]["OPTIONS"] = {
        # FULL syncs each commit before its 201 is sent; secure_delete zeroes deleted rows.
        "init_command": "PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL; PRAGMA secure_delete=ON",
        "timeout": 20,
        # SQLite ignores select_for_update(); taking the write lock at BEGIN replaces it.
        "transaction_mode": "IMMEDIATE",
    }

# The rate limiter caches arrival times by client address, so this cache must stay in memory.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    },
    # Separate, so that loading a survey's codes evicts none of the rate limiter's entries.
    "team_codes": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "team_codes",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    },
}

# Files

STATIC_URL = "static/"
STATIC_ROOT = env.str("LEEWAY_STATIC_DIRECTORY", default=str(BASE_DIR / "build" / "static"))

STORAGES = {
    "clips": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {
            "location": env.str("LEEWAY_CLIP_DIRECTORY", default=str(BASE_DIR / "clips" / "files")),
        },
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "UNAUTHENTICATED_USER": None,
    "DEFAULT_PARSER_CLASSES": ["api.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "api.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {"anon": env.str("LEEWAY_SUBMISSION_RATE", default="3000/minute")},
    "NUM_PROXIES": env.int("LEEWAY_PROXY_COUNT", default=1),
    "EXCEPTION_HANDLER": "api.errors.handle_exception",
    # Errors repeat unknown field names, and UTF-8 cannot encode a lone surrogate in one.
    "UNICODE_JSON": False,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Leeway API",
    "DESCRIPTION": "Anonymous submission intake and clip hosting for the Leeway app.",
    "VERSION": "1.0.0",
    "POSTPROCESSING_HOOKS": ["submissions.schema.forbid_unknown_submission_fields"],
}

# Logging

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        # One of Django's own handlers mails request details to ADMINS. Its warnings would record
        # the time and path of each 4xx response, and a path can hold a password reset token.
        "django": {"handlers": [], "level": "ERROR"},
        # Its warnings describe the client of each failed sign-in.
        "axes": {"level": "ERROR"},
    },
}
