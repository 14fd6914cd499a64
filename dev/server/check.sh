#!/usr/bin/env bash
# Fails on a stale OpenAPI file, stale API types, a missing migration or a deployment warning.
set -euo pipefail
cd "$(dirname "$0")/../.."

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

assert_up_to_date() {
  local committed_path=$1 generated_path=$2
  if ! diff -u "$committed_path" "$generated_path"; then
    echo "$committed_path is stale. Run: npm run generate:api" >&2
    exit 1
  fi
}

bash dev/server/run.sh python manage.py spectacular --validate --fail-on-warn \
  --file "$output_directory/openapi.yaml"
assert_up_to_date server/openapi.yaml "$output_directory/openapi.yaml"

npx --no -- openapi-typescript server/openapi.yaml --output "$output_directory/schema.ts"
assert_up_to_date src/services/api/schema.generated.ts "$output_directory/schema.ts"

bash dev/server/run.sh python manage.py makemigrations --check --dry-run

# Unsetting the development values checks the production defaults.
LEEWAY_SECRET_KEY=$(node --print "crypto.randomBytes(48).toString('base64')") \
  bash dev/server/run.sh env -u LEEWAY_DEBUG -u LEEWAY_HTTPS_ONLY -u LEEWAY_EMAIL_URL \
  python manage.py check --deploy --fail-level WARNING
