# The server's development environment. A variable that is already exported takes precedence.
# shellcheck shell=bash

repository_root=$(cd "$(dirname "${BASH_SOURCE[0]}")/../.." && pwd)

# The path is made absolute because commands run in server/.
mkdir -p "${LEEWAY_DEV_DATA_DIRECTORY:=$repository_root/build/dev-server}"
LEEWAY_DEV_DATA_DIRECTORY=$(cd "$LEEWAY_DEV_DATA_DIRECTORY" && pwd)

export LEEWAY_DEV_DATA_DIRECTORY
export LEEWAY_DEV_PORT=${LEEWAY_DEV_PORT:-8000}
export DATABASE_URL=${DATABASE_URL:-sqlite:///$LEEWAY_DEV_DATA_DIRECTORY/leeway.sqlite3}
export LEEWAY_SECRET_KEY=${LEEWAY_SECRET_KEY:-development-only}
export LEEWAY_STATIC_DIRECTORY=${LEEWAY_STATIC_DIRECTORY:-$LEEWAY_DEV_DATA_DIRECTORY/static}
export LEEWAY_EMAIL_URL=${LEEWAY_EMAIL_URL:-filemail:///$LEEWAY_DEV_DATA_DIRECTORY/mail}
export LEEWAY_HTTPS_ONLY=${LEEWAY_HTTPS_ONLY:-false}
export LEEWAY_ALLOWED_HOSTS=${LEEWAY_ALLOWED_HOSTS:-127.0.0.1,localhost}
export LEEWAY_APP_DOWNLOAD_URL=${LEEWAY_APP_DOWNLOAD_URL:-https://leeway.example.org/app}
