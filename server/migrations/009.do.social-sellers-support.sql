-- An actor causes at most one notification per deduplication_key.
ALTER TABLE notifications ADD COLUMN deduplication_key TEXT;
CREATE UNIQUE INDEX notifications_deduplication_key_index ON notifications (actor_id, deduplication_key)
  WHERE deduplication_key IS NOT NULL;

CREATE TABLE shopper_follows (
  follower_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  followed_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (follower_id, followed_id),
  CHECK (follower_id <> followed_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX shopper_follows_followed_id_index ON shopper_follows (followed_id);

CREATE TABLE blocks (
  blocker_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX blocks_blocked_id_index ON blocks (blocked_id);

CREATE TABLE posts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  author_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id INTEGER NOT NULL REFERENCES products,
  hidden INTEGER NOT NULL DEFAULT 0 CHECK (hidden IN (0, 1)),
  like_count INTEGER NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  comment_count INTEGER NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  photo_url TEXT REFERENCES media,
  created_at TEXT NOT NULL,
  caption TEXT NOT NULL
) STRICT;
CREATE INDEX posts_author_id_index ON posts (author_id);
CREATE INDEX posts_hidden_index ON posts (id) WHERE hidden = 1;
CREATE INDEX posts_photo_url_index ON posts (photo_url) WHERE photo_url IS NOT NULL;

CREATE TABLE post_likes (
  post_id INTEGER NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX post_likes_user_id_index ON post_likes (user_id);
CREATE TRIGGER post_likes_insert_trigger AFTER INSERT ON post_likes BEGIN
  UPDATE posts SET like_count = like_count + 1 WHERE id = new.post_id;
END;
CREATE TRIGGER post_likes_delete_trigger AFTER DELETE ON post_likes BEGIN
  UPDATE posts SET like_count = like_count - 1 WHERE id = old.post_id;
END;

CREATE TABLE comments (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  post_id INTEGER NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;
CREATE INDEX comments_post_id_index ON comments (post_id);
CREATE INDEX comments_author_id_post_id_index ON comments (author_id, post_id);
CREATE TRIGGER comments_insert_trigger AFTER INSERT ON comments BEGIN
  UPDATE posts SET comment_count = comment_count + 1 WHERE id = new.post_id;
END;
CREATE TRIGGER comments_delete_trigger AFTER DELETE ON comments BEGIN
  UPDATE posts SET comment_count = comment_count - 1 WHERE id = old.post_id;
END;

-- Restoring a post keeps its reports with is_pending = 0, so the same reporters cannot hide it again.
CREATE TABLE reports (
  id INTEGER PRIMARY KEY,
  post_id INTEGER NOT NULL REFERENCES posts ON DELETE CASCADE,
  reporter_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  is_pending INTEGER NOT NULL DEFAULT 1 CHECK (is_pending IN (0, 1)),
  created_at TEXT NOT NULL,
  reason TEXT NOT NULL,
  UNIQUE (post_id, reporter_id)
) STRICT;
CREATE INDEX reports_reporter_id_index ON reports (reporter_id);
CREATE INDEX reports_pending_post_id_index ON reports (post_id) WHERE is_pending = 1;

CREATE TABLE seller_applications (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('submitted', 'under_review', 'approved', 'rejected')),
  business_name TEXT NOT NULL,
  category_id TEXT NOT NULL REFERENCES categories,
  governorate TEXT NOT NULL REFERENCES delivery_rates,
  phone TEXT NOT NULL,
  social_link TEXT,
  logo_url TEXT REFERENCES media,
  store_id INTEGER REFERENCES stores,
  created_at TEXT NOT NULL,
  decided_at TEXT,
  reviewer_note TEXT,
  description TEXT NOT NULL
) STRICT;
CREATE INDEX seller_applications_user_id_index ON seller_applications (user_id);
CREATE INDEX seller_applications_status_index ON seller_applications (status);
CREATE INDEX seller_applications_logo_url_index ON seller_applications (logo_url) WHERE logo_url IS NOT NULL;
CREATE UNIQUE INDEX seller_applications_active_user_id_index ON seller_applications (user_id)
  WHERE status IN ('submitted', 'under_review');

CREATE TABLE support_tickets (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  order_id INTEGER REFERENCES orders,
  status TEXT NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  message TEXT NOT NULL
) STRICT;
CREATE INDEX support_tickets_user_id_index ON support_tickets (user_id);
CREATE INDEX support_tickets_status_index ON support_tickets (status);

CREATE TABLE ticket_photos (
  ticket_id INTEGER NOT NULL REFERENCES support_tickets ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 2),
  media_url TEXT NOT NULL REFERENCES media,
  PRIMARY KEY (ticket_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX ticket_photos_media_url_index ON ticket_photos (media_url);

CREATE TABLE ticket_replies (
  id INTEGER PRIMARY KEY,
  ticket_id INTEGER NOT NULL REFERENCES support_tickets ON DELETE CASCADE,
  sender_role TEXT NOT NULL CHECK (sender_role IN ('shopper', 'operator')),
  created_at TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;
CREATE INDEX ticket_replies_ticket_id_index ON ticket_replies (ticket_id);
