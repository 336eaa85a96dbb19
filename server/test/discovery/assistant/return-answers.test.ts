import { expect, it } from 'vitest';
import { createShirtChat } from './assistant-helpers.js';

async function getReply(text: string, { windowDays = 14, isOnlyIfFaulty = false } = {}) {
  const { server, askQuestion } = await createShirtChat();
  const { database } = server.context;
  database.runStatement('UPDATE settings SET return_window_days = @windowDays', { windowDays });
  database.runStatement('UPDATE categories SET returns_only_if_faulty = @flag', {
    flag: Number(isOnlyIfFaulty),
  });
  return (await askQuestion(text).expect(200)).body;
}

it.each([
  ['Can I return it?', 'You can return it within 7 days of delivery.'],
  ['فيني رجعو؟', 'يمكن إرجاعه، والمهلة 7 أيام من الاستلام.'],
])('answers "%s" with the return window', async (text, expectedAnswer) => {
  expect(await getReply(text, { windowDays: 7 })).toMatchObject({
    answer: expectedAnswer,
    sources: ['returnWindowDays'],
  });
});

it('says that a product is returnable only if faulty', async () => {
  const { answer } = await getReply('Can I return it?', { isOnlyIfFaulty: true });

  expect(answer).toBe(
    'You can return it within 14 days of delivery, but only if it arrives damaged or wrong.',
  );
});

it('says that a product is not returnable when the window is 0 days', async () => {
  expect((await getReply('Can I return it?', { windowDays: 0 })).answer).toBe('It cannot be returned.');
});

it.each(['Are returns free?', 'How do I return it?', 'Can I return it after wearing it?'])(
  'does not know "%s"',
  async (text) => {
    expect((await getReply(text)).sources).toEqual([]);
  },
);
