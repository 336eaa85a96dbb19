-- Content that awaits an operator. A closed case keeps its reports, so the same reporters cannot hide the content again.
-- A profile's content_id is its user's id. The generated columns delete a case with its content.
CREATE TABLE moderation_cases (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL CONSTRAINT kind_check CHECK (kind IN ('post', 'comment', 'profile', 'answer')),
  content_id INTEGER NOT NULL,
  author_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  is_open INTEGER NOT NULL DEFAULT 1 CONSTRAINT is_open_check CHECK (is_open IN (0, 1)),
  opened_at TEXT NOT NULL,
  hold TEXT CONSTRAINT hold_check CHECK (json_valid(hold)),
  post_id INTEGER AS (iif(kind = 'post', content_id, NULL)) STORED REFERENCES posts ON DELETE CASCADE,
  comment_id INTEGER AS (iif(kind = 'comment', content_id, NULL)) STORED REFERENCES comments ON DELETE CASCADE,
  answer_id INTEGER AS (iif(kind = 'answer', content_id, NULL)) STORED REFERENCES ai_chat_messages ON DELETE CASCADE
) STRICT;
CREATE INDEX moderation_cases_content_index ON moderation_cases (content_id, kind);
CREATE INDEX moderation_cases_open_index ON moderation_cases (id) WHERE is_open = 1;
CREATE INDEX moderation_cases_author_id_index ON moderation_cases (author_id);
CREATE INDEX moderation_cases_post_id_index ON moderation_cases (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX moderation_cases_comment_id_index ON moderation_cases (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX moderation_cases_answer_id_index ON moderation_cases (answer_id) WHERE answer_id IS NOT NULL;

INSERT INTO moderation_cases (kind, content_id, author_id, is_open, opened_at)
SELECT 'post', post_id, author_id, is_pending, coalesce(min(reported_at), created_at) AS opened_at
FROM (
  SELECT post_id, is_pending, created_at AS reported_at FROM reports
  UNION ALL SELECT id, 1, NULL FROM posts WHERE hidden = 1
) JOIN posts ON posts.id = post_id
GROUP BY post_id, is_pending ORDER BY opened_at;

CREATE TABLE new_reports (
  id INTEGER PRIMARY KEY,
  case_id INTEGER NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
  reporter_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  reason TEXT NOT NULL,
  UNIQUE (case_id, reporter_id)
) STRICT;
INSERT INTO new_reports
SELECT reports.id, moderation_cases.id, reporter_id, created_at, reason
FROM reports JOIN moderation_cases ON content_id = reports.post_id AND is_open = is_pending;
DROP TABLE reports;
ALTER TABLE new_reports RENAME TO reports;
CREATE INDEX reports_reporter_id_index ON reports (reporter_id);

-- A post's comment count depends on its viewer, so it is counted on this index.
ALTER TABLE comments ADD COLUMN hidden INTEGER NOT NULL DEFAULT 0 CONSTRAINT hidden_check CHECK (hidden IN (0, 1));
DROP INDEX comments_post_id_index;
CREATE INDEX comments_post_id_index ON comments (post_id, id, author_id, hidden);
DROP TRIGGER comments_insert_trigger;
DROP TRIGGER comments_delete_trigger;
ALTER TABLE posts DROP COLUMN comment_count;

-- public_name is the name that other shoppers see.
ALTER TABLE users ADD COLUMN is_name_hidden INTEGER NOT NULL DEFAULT 0
  CONSTRAINT is_name_hidden_check CHECK (is_name_hidden IN (0, 1));
ALTER TABLE users ADD COLUMN public_name TEXT AS (iif(is_name_hidden, '', display_name));

UPDATE users SET is_name_hidden = 1
WHERE role = 'shopper' AND (display_name LIKE '%wislet%' OR display_name LIKE '%وصلت%');
INSERT INTO moderation_cases (kind, content_id, author_id, opened_at, hold)
SELECT 'profile', id, id, strftime('%Y-%m-%dT%H:%M:%fZ'), json_object('reason', 'listed_word', 'match', 'Wislet')
FROM users WHERE is_name_hidden = 1;

CREATE TABLE listed_words (text TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
INSERT INTO listed_words VALUES
  ('asshole'), ('bitch'), ('cunt'), ('fuck'), ('fucking'), ('nudes'), ('porn'), ('slut'), ('whore'),
  ('connard'), ('pute'), ('salope'),
  ('ayre'), ('ayri'), ('kess ekhtak'), ('kess emmak'), ('kessemak'), ('manyak'), ('sharmout'), ('sharmouta'),
  ('شرموط'), ('شرموطة'), ('قحبة'), ('كس امك'), ('كسمك'), ('كس اختك'), ('ايري'), ('منيك'), ('منيوك'),
  ('gift card'), ('omt'), ('send money'), ('usdt'), ('verification code'), ('western union'), ('whish'),
  ('حول المبلغ'), ('رمز التحقق'), ('ويسترن يونيون'), ('ويش'), ('ابعتلي الكود');

-- An operator's TOTP secret, in base 32. last_time_step is that of the last accepted code, which cannot be used again.
CREATE TABLE second_factors (
  user_id INTEGER PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  secret TEXT NOT NULL,
  last_time_step INTEGER NOT NULL,
  failure_count INTEGER NOT NULL,
  locked_until TEXT
) STRICT;
