-- Every list of posts, comments and reviews looks up its authors here.
CREATE INDEX users_inactive_index ON users (id) WHERE suspended_at IS NOT NULL OR deletion_requested_at IS NOT NULL;
