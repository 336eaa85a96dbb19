#!/usr/bin/env bash
# Usage: run-backup.sh BACKUP_ROOT
# Backs up DATA_DIRECTORY into a new directory of BACKUP_ROOT, and deletes the backups that are 7 days old.
set -euo pipefail

backup_root=${1:?usage: run-backup.sh BACKUP_ROOT}
cli_path=$(dirname "$0")/../server/dist/cli/main.js
# Half a day short of 7 days, so the seventh daily run after a backup always deletes it.
max_age_minutes=$((7 * 24 * 60 - 12 * 60))

# Keeps the newest complete backup at any age. The trailing * also matches what an interrupted backup left.
delete_expired_backups() {
  local newest_name
  newest_name=$(find "$backup_root/" -maxdepth 1 -name 'wislet-*Z' -printf '%f\n' | sort | tail -n 1)
  find "$backup_root/" -mindepth 1 -maxdepth 1 -name 'wislet-*Z*' ! -name "$newest_name" \
    -mmin "+$max_age_minutes" -exec rm -rf {} +
}

# Expired backups are deleted even if this one fails.
trap delete_expired_backups EXIT
node "$cli_path" create-backup "$backup_root/wislet-$(date -u +%Y%m%dT%H%M%SZ)"
