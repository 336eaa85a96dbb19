import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type { OperatorNote } from './operator-notes.schema.js';

export type NoteSubject = { orderId: string } | { shopperId: string };

interface NewNote {
  authorId: string;
  text: string;
  createdAt: string;
}

export function insertNote(database: Database, subject: NoteSubject, note: NewNote): void {
  database.insertRow(
    `INSERT INTO operator_notes (order_id, shopper_id, author_id, created_at, text)
     VALUES (@orderId, @shopperId, @authorId, @createdAt, @text)`,
    { orderId: null, shopperId: null, ...subject, ...note },
  );
}

export function listNotes(database: Database, subject: NoteSubject, query: PageQuery): Page<OperatorNote> {
  const rows = database.listRows<Omit<OperatorNote, 'id'> & { id: number }>(
    `SELECT id, (SELECT email FROM users WHERE users.id = author_id) AS authorEmail, text, created_at AS createdAt
     FROM operator_notes
     WHERE ${'orderId' in subject ? 'order_id = @orderId' : 'shopper_id = @shopperId'} AND id < @beforeId
     ORDER BY id DESC LIMIT @limit + 1`,
    { ...subject, ...getPageBounds(query) },
  );
  return createPage(rows, query.limit, (row) => ({ ...row, id: String(row.id) }));
}

export function deleteNote(database: Database, noteId: string): void {
  database.runStatement('DELETE FROM operator_notes WHERE id = @noteId', { noteId });
}
