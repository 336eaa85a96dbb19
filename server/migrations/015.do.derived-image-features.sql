-- Every connection attaches image-features.sqlite as `derived`.
INSERT OR IGNORE INTO derived.image_features SELECT * FROM main.image_features;
INSERT OR IGNORE INTO derived.image_hashes SELECT * FROM main.image_hashes;
UPDATE derived.sqlite_sequence SET seq = max(seq, (
  SELECT coalesce(max(seq), 0) FROM main.sqlite_sequence WHERE name = 'image_features'
));

-- Features are not personal data, and overwriting them would put all of them in the write-ahead log.
PRAGMA main.secure_delete = OFF;
DROP TABLE main.image_hashes;
DROP TABLE main.image_features;
PRAGMA main.secure_delete = ON;

-- VACUUM returns the freed pages to the file system.
INSERT INTO jobs (type, payload, run_at)
SELECT 'vacuum_database', 'null', '1970-01-01T00:00:00.000Z' WHERE EXISTS (SELECT 1 FROM derived.image_features);
