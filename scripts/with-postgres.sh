#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throw-away PostgreSQL.
set -euo pipefail

postgres=$(dirname "$0")/postgres.sh
folder=$(mktemp -d)
trap 'bash "$postgres" stop "$folder"; rm -rf "$folder"' EXIT

TEST_DATABASE_URL=$(bash "$postgres" start "$folder")
export TEST_DATABASE_URL
"$@"
