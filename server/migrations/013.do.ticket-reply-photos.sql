CREATE TABLE ticket_reply_photos (
  reply_id INTEGER NOT NULL REFERENCES ticket_replies ON DELETE CASCADE,
  position INTEGER NOT NULL CONSTRAINT ticket_reply_photos_position_check CHECK (position BETWEEN 0 AND 2),
  media_url TEXT NOT NULL REFERENCES media,
  PRIMARY KEY (reply_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX ticket_reply_photos_media_url_index ON ticket_reply_photos (media_url);
