-- Descriptors and patches have a new format. The reconcile_image_index job rebuilds them when the server starts.
-- Features are not personal data, and overwriting them would put all of them in the write-ahead log.
PRAGMA derived.secure_delete = OFF;
DELETE FROM derived.image_hashes;
DELETE FROM derived.image_features;
PRAGMA derived.secure_delete = ON;
