import { screen } from '@testing-library/react-native';
import { pressButtons, submitField, waitUntilTextIsGone } from '../support/actions';
import { createProduct, registerShopper } from '../support/api';
import { renderApp } from '../support/renderApp';

async function createCommentedPost() {
  const [author, commenter, product] = await Promise.all([
    registerShopper(),
    registerShopper(),
    createProduct(),
  ]);
  const post = await author.post('/posts', { productId: product.id });
  await commenter.post(`/posts/${post.id}/comments`, { text: 'Pay me first' });
  return { author, commenter, path: `posts/${post.id}` };
}

it('reports a comment', async () => {
  const { path } = await createCommentedPost();
  await renderApp({ shopper: await registerShopper(), path });

  await pressButtons('Comment options', 'Report comment', 'Misleading or a scam');

  expect(await screen.findByText("Thanks. We'll review this comment.")).toBeOnTheScreen();
});

it('reports a profile', async () => {
  const { author, commenter } = await createCommentedPost();
  await renderApp({ shopper: author, path: `shoppers/${commenter.id}` });

  await pressButtons('Profile options', 'Report profile', 'Pretending to be someone else');

  expect(await screen.findByText("Thanks. We'll review this profile.")).toBeOnTheScreen();
});

it('reports an AI answer', async () => {
  await renderApp({ shopper: await registerShopper(), path: `products/${(await createProduct()).id}` });
  await pressButtons('Ask AI');
  await submitField('Ask about this product', 'How much is it?');

  await pressButtons('Report this answer', "It's wrong");

  expect(
    await screen.findByText("Thanks. We'll review this answer.", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it("deletes another shopper's comment under one's own post", async () => {
  const { author, path } = await createCommentedPost();
  await renderApp({ shopper: author, path });

  await pressButtons('Comment options', 'Delete comment', 'Delete');

  await waitUntilTextIsGone('Pay me first');
});

it('tells the author that a comment with a link waits for review', async () => {
  const { commenter, path } = await createCommentedPost();
  await renderApp({ shopper: commenter, path });

  await submitField('Add a comment', 'See example.com');

  expect(await screen.findByText('Only you can see this while we review it')).toBeOnTheScreen();
});
