#!/usr/bin/env bash
# Usage: test-postgres.sh [pytest arguments…]
# Runs the server's tests on a temporary cluster of Debian's PostgreSQL, on loopback.
set -euo pipefail

binary_directory=$(find /usr/lib/postgresql -maxdepth 2 -name bin | sort --version-sort | tail -n 1)
port=$(python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])')
cluster_directory=$(mktemp -d)

# PostgreSQL refuses to run as root.
user_prefix=()
if [ "$(id -u)" -eq 0 ]; then
  chown postgres "$cluster_directory"
  user_prefix=(runuser --user postgres --)
fi

run_pg_ctl() {
  (cd "$cluster_directory" && "${user_prefix[@]}" "$binary_directory/pg_ctl" --silent -D data "$@")
}

remove_cluster() {
  run_pg_ctl stop --mode immediate || true
  rm -rf "$cluster_directory"
}
trap remove_cluster EXIT

run_pg_ctl initdb --options '--username=leeway --auth=trust --encoding=UTF8 --no-locale --no-sync'
run_pg_ctl start --log postgres.log --options "-h 127.0.0.1 -p $port -k $cluster_directory"

DATABASE_URL="postgres://leeway@127.0.0.1:$port/postgres" bash "$(dirname "$0")/run.sh" pytest "$@"
