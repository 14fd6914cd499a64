#!/usr/bin/env bash
# Lints all Python in the repository and checks its formatting, with the server's Ruff settings.
set -euo pipefail

bash "$(dirname "$0")/run.sh" sh -euc '
  ruff check --config pyproject.toml . ../dev
  ruff format --config pyproject.toml --check . ../dev
'
