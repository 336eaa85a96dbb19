# Litestream 0.5 copies each committed write to REPLICA_DIRECTORY, about once a second.
snapshot:
  interval: 24h
  # With the interval, this keeps erased data for at most 7 days, as the backups do.
  retention: 120h

logging:
  level: warn

dbs:
  - path: ${DATA_DIRECTORY}/wislet.sqlite
    replica:
      path: ${REPLICA_DIRECTORY}/database
