import type { TestUser } from './users.js';

/** Lists the inbox, newest first, without the invisible direction marks in its text. */
export async function readNotifications(user: TestUser) {
  const { text } = await user.get('/notifications').expect(200);
  return JSON.parse(text.replace(/\p{Cf}/gu, '')).items;
}
