#!/usr/bin/env bash
# Usage: restore-replica.sh REPLICA_DIRECTORY DATA_DIRECTORY [LITESTREAM_RESTORE_OPTION...]
# Restores the database and the media into DATA_DIRECTORY, which must be absent or empty.
set -euo pipefail

usage='usage: restore-replica.sh REPLICA_DIRECTORY DATA_DIRECTORY [LITESTREAM_RESTORE_OPTION...]'
replica_directory=$(realpath "${1:?$usage}")
data_directory=$(realpath "${2:?$usage}")

staging_directory=$(mktemp -d "$data_directory.partial-XXXXXX")
trap 'rm -rf "$staging_directory"' EXIT

litestream restore -integrity-check full -o "$staging_directory/wislet.sqlite" "${@:3}" "file://$replica_directory/database"
if [[ -d $replica_directory/media ]]; then
  cp -a "$replica_directory/media" "$staging_directory/"
fi
mv -T "$staging_directory" "$data_directory"

sqlite3 -list -noheader "$data_directory/wislet.sqlite" \
  "SELECT format('Restored. Orders: %d. Newest order: %s.', count(*), coalesce(max(created_at), 'none')) FROM orders"
