import { screen, waitFor } from '@testing-library/react-native';
import { pressButtons, submitField } from '../support/actions';
import { createProduct, registerShopper } from '../support/api';
import { renderApp } from '../support/renderApp';

describe('a reader', () => {
  async function openOtherShoppersPost() {
    const [author, reader, product] = await Promise.all([
      registerShopper('Test Author'),
      registerShopper(),
      createProduct(),
    ]);
    const post = await author.post('/posts', { productId: product.id, caption: 'Fits well' });
    await renderApp({ shopper: reader, path: `posts/${post.id}` });
    await screen.findByText('Fits well');
    return { author, reader, post };
  }

  it('likes a post', async () => {
    const { reader, post } = await openOtherShoppersPost();

    await pressButtons('Like');

    expect(await screen.findByRole('button', { name: 'Unlike' })).toHaveAccessibilityValue({ text: '1' });
    await waitFor(async () => expect((await reader.get(`/posts/${post.id}`)).isLiked).toBe(true));
  });

  it('shows a new comment', async () => {
    await openOtherShoppersPost();

    await submitField('Add a comment', 'Which size?');

    expect(await screen.findByText('Which size?')).toBeOnTheScreen();
  });

  it('reports a post to the operators', async () => {
    await openOtherShoppersPost();

    await pressButtons('Post options', 'Report post', 'Spam or advertising');

    expect(await screen.findByText("Thanks. We'll review this post.")).toBeOnTheScreen();
  });

  it("blocks a post's author", async () => {
    const { author, reader } = await openOtherShoppersPost();

    await pressButtons('Post options', 'Block this shopper', 'Block');

    await waitFor(async () =>
      expect((await reader.get('/blocked-shoppers')).items).toMatchObject([{ id: author.id }]),
    );
  });

  it('unblocks a shopper from Profile', async () => {
    const [shopper, blockedShopper] = await Promise.all([registerShopper(), registerShopper()]);
    await shopper.put(`/shoppers/${blockedShopper.id}/block`);
    await renderApp({ shopper, path: 'profile' });

    await pressButtons('Blocked shoppers', 'Unblock');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });
});
