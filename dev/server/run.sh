#!/usr/bin/env bash
# Usage: run.sh <command…>
# Runs a command in server/, with the server's packages and the development environment.
set -euo pipefail
source "$(dirname "$0")/environment.sh"
cd "$repository_root/server"

if ! poetry run python -c 'import django' 2>/dev/null; then
  echo "The server's packages are missing. Install them with: poetry -C server install" >&2
  exit 1
fi

exec poetry run -- "$@"
