#!/usr/bin/env bash
# Migrates the development database, seeds the demo data and serves on 127.0.0.1.
# LEEWAY_DEV_PORT and LEEWAY_DEV_DATA_DIRECTORY override the port and the database's directory.
set -euo pipefail
source "$(dirname "$0")/environment.sh"
export PYTHONPATH=$repository_root/dev/server

# Without a buffering proxy, a slow download would block a synchronous worker; hence the threads.
exec bash "$repository_root/dev/server/run.sh" sh -euc '
  python manage.py migrate --verbosity 0
  python manage.py collectstatic --no-input --verbosity 0
  python manage.py shell --no-imports --command "import demo_data; demo_data.main()"
  exec gunicorn --bind "127.0.0.1:$LEEWAY_DEV_PORT" --workers 1 --threads 8 \
    --graceful-timeout 1 --reload
'
