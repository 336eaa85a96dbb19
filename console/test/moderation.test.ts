import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createProduct, guest, operator, registerShopper } from './support/api';
import { clickButton, openConsole, waitForText } from './support/browser';

async function openHeldComment() {
  const author = await registerShopper();
  const { data: post } = await author.post('/posts', { productId: (await createProduct()).id });
  const text = `example.com/${randomUUID()}`;
  await author.post(`/posts/${post.id}/comments`, { text });
  const page = await openConsole('/moderation');
  const row = page.getByRole('article').filter({ hasText: text });
  await row.waitFor();
  const listComments = async (viewer = guest) => (await viewer.get(`/posts/${post.id}/comments`)).data.items;
  return { page, row, text, author, listComments };
}

it('publishes a held comment', async () => {
  const { row, text, listComments } = await openHeldComment();

  await clickButton(row, 'Approve');

  await row.waitFor({ state: 'detached' });
  expect(await listComments()).toMatchObject([{ text }]);
});

it('removes a comment after a confirmation', async () => {
  const { page, row, author, listComments } = await openHeldComment();

  await clickButton(row, 'Remove comment');
  await clickButton(page.getByRole('dialog'), 'Remove comment');

  await waitForText(page, 'Removed.');
  expect(await listComments(author)).toEqual([]);
});

it('says that another operator has decided first', async () => {
  const { page, row, text } = await openHeldComment();
  const { id } = (await operator.get('/operator/moderation-cases')).data.items.find(
    (item) => item.text === text,
  );
  await operator.post(`/operator/moderation-cases/${id}/decision`, { decision: 'remove' });

  await clickButton(row, 'Approve');

  await waitForText(page, 'Someone else has just reviewed this');
});

it("keeps another operator's listed word", async () => {
  const page = await openConsole('/moderation');
  await clickButton(page, 'Listed words');
  await page.getByRole('dialog').getByRole('textbox').fill('Replica');
  await operator.patch('/operator/listed-words', { added: ['knockoff'] });

  await clickButton(page, 'Save');

  await waitForText(page, 'Listed words saved.');
  expect((await operator.get('/operator/listed-words')).data.words).toEqual(['knockoff', 'replica']);
});
