#!/usr/bin/env bash
# Updates the German catalog from the source and compiles it. Needs GNU gettext.
set -euo pipefail

bash "$(dirname "$0")/run.sh" sh -euc '
  python manage.py makemessages --locale de --no-location --no-obsolete --ignore build
  python manage.py compilemessages --locale de --ignore .venv
'
