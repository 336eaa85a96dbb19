-- A chat is the messages of one shopper about one product. sources is a JSON array of field paths.
CREATE TABLE ai_chat_messages (
  id INTEGER PRIMARY KEY,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id INTEGER NOT NULL REFERENCES products,
  role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
  created_at TEXT NOT NULL,
  sources TEXT NOT NULL CHECK (json_valid(sources)),
  text TEXT NOT NULL
) STRICT;
CREATE INDEX ai_chat_messages_user_id_product_id_index ON ai_chat_messages (user_id, product_id);

-- beirut_date is the last calendar day in Asia/Beirut on which the shopper asked a question.
CREATE TABLE question_quotas (
  user_id INTEGER PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  beirut_date TEXT NOT NULL,
  question_count INTEGER NOT NULL CHECK (question_count >= 0)
) STRICT;
