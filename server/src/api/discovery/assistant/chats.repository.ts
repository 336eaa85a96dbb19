import type { Database } from '#database/database.js';
import type { AiChatMessage } from './assistant.schema.js';

export interface ChatKey {
  userId: string;
  productId: string;
}

/** Returns the chat's last `limit` messages, oldest first. */
export function listChatMessages(database: Database, chatKey: ChatKey, limit: number): AiChatMessage[] {
  return database
    .listRows<Omit<AiChatMessage, 'sources'> & { sources: string }>(
      `SELECT CAST(id AS TEXT) AS id, role, text, sources, created_at AS at FROM ai_chat_messages
       WHERE user_id = @userId AND product_id = @productId ORDER BY ai_chat_messages.id DESC LIMIT @limit`,
      { ...chatKey, limit },
    )
    .map((row) => ({ ...row, sources: JSON.parse(row.sources) as string[] }))
    .reverse();
}

export function insertChatMessage(
  database: Database,
  chatKey: ChatKey,
  message: Omit<AiChatMessage, 'id'>,
): string {
  return database.insertRow(
    `INSERT INTO ai_chat_messages (user_id, product_id, role, text, sources, created_at)
     VALUES (@userId, @productId, @role, @text, @sources, @at)`,
    { ...chatKey, ...message, sources: JSON.stringify(message.sources) },
  );
}

export function hasAnswer(database: Database, userId: string, answerId: string): boolean {
  const row = database.findRow(
    "SELECT 1 FROM ai_chat_messages WHERE id = @answerId AND user_id = @userId AND role = 'assistant'",
    { userId, answerId },
  );
  return row !== undefined;
}

/** One transaction inserts a question and its answer, so their ids are consecutive. */
export function deleteAnswerWithQuestion(database: Database, answerId: string): void {
  database.runStatement('DELETE FROM ai_chat_messages WHERE id IN (@answerId - 1, @answerId)', { answerId });
}
