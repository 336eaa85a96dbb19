#!/usr/bin/env bash
# Usage: run-restore-drill.sh BACKUP_ROOT
# Restores the newest backup into a temporary directory, checks it, and deletes the copy.
# It starts no server, because one would send the SMS messages that the backup has queued.
set -euo pipefail

backup_root=${1:?usage: run-restore-drill.sh BACKUP_ROOT}
cli_path=$(dirname "$0")/../server/dist/cli/main.js

backup_directory=$(find "$backup_root/" -maxdepth 1 -name 'wislet-*Z' -mtime -2 | sort | tail -n 1)
if [[ -z $backup_directory ]]; then
  echo "$backup_root has no backup from the last 2 days" >&2
  exit 1
fi

drill_directory=$(mktemp -d -p "${TMPDIR:-/var/tmp}")
trap 'rm -rf "$drill_directory"' EXIT
export DATA_DIRECTORY=$drill_directory/data
node "$cli_path" restore-backup "$backup_directory"

run_query() {
  sqlite3 -readonly -list -noheader "$DATA_DIRECTORY/wislet.sqlite" "$1"
}

run_query 'SELECT url FROM media WHERE is_attached = 1' | while read -r url; do
  for size in small medium large; do
    if [[ ! -s $DATA_DIRECTORY$url-$size.webp ]]; then
      echo "the backup has no $url-$size.webp" >&2
      exit 1
    fi
  done
done

run_query "SELECT format('The drill passed. Orders: %d. Newest order: %s.', count(*), coalesce(max(created_at), 'none'))
  FROM orders"
